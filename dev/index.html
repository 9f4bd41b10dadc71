<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>StageBrief</title>
    <link rel="icon" href="./icon/icon.svg" />
    <link rel="stylesheet" href="./preview/fonts.css" />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
