:root {
  color-scheme: light dark;
  --page: light-dark(#dde4f0, #05080f);
  --surface: light-dark(#ffffff, #151e2e);
  --text: light-dark(#14213a, #eef3fb);
  --text-secondary: light-dark(#5b6b82, #9aa9bf);
  --accent: light-dark(#0b68d8, #7dbbff);
  --accent-background: light-dark(#e8f3ff, #172c4a);
  --phone-left: 0px;
  --phone-top: 0px;
  --phone-width: 100vw;
  --phone-height: 100dvh;
  --phone-radius: 0px;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px PlusJakartaSans-Regular,
    sans-serif;
}

/* The phone, and each layer that a Modal or a system sheet adds over it. */
body > div {
  position: absolute;
  left: var(--phone-left);
  top: var(--phone-top);
  width: var(--phone-width);
  height: var(--phone-height);
  display: flex;
  border-radius: var(--phone-radius);
  contain: paint;
}

/* A phone draws no focus ring around a text input, and no scroll bar track. */
body > div :is(input, textarea) {
  outline: none;
}

body > div * {
  scrollbar-width: none;
}

#panel {
  position: absolute;
  top: var(--phone-height);
  box-sizing: border-box;
  width: 100%;
  padding: 24px;
  background: var(--surface);
}

@media (width >= 900px) {
  :root {
    --phone-left: calc(50vw - 420px);
    --phone-top: calc(50dvh - var(--phone-height) / 2);
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 32px);
    --phone-radius: 28px;
  }

  #phone {
    box-shadow: 0 0 0 6px light-dark(#14213a, #263349);
  }

  #panel {
    left: calc(var(--phone-left) + 430px);
    top: var(--phone-top);
    width: 410px;
    height: var(--phone-height);
    overflow-y: auto;
    border-radius: var(--phone-radius);
  }
}

:is(#panel, .sheet) h2,
#panel h3 {
  margin: 0 0 8px;
  font:
    20px/28px PlusJakartaSans-Bold,
    sans-serif;
}

#panel h3 {
  margin-top: 24px;
  font-size: 15px;
}

#panel p {
  margin: 0 0 8px;
  color: var(--text-secondary);
}

#panel label {
  display: block;
  padding: 4px 0;
}

#panel code {
  display: block;
  color: var(--accent);
  font-size: 12px;
  overflow-wrap: anywhere;
  user-select: all;
}

.button {
  position: relative;
  padding: 12px 14px;
  border: 0;
  border-radius: 12px;
  background: var(--accent-background);
  color: var(--accent);
  font:
    14px/20px PlusJakartaSans-SemiBold,
    sans-serif;
  text-align: center;
  cursor: pointer;
}

.button input[type='file'] {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.sheet-backdrop {
  align-items: flex-end;
  background: rgb(6 11 22 / 60%);
}

.sheet {
  flex: 1;
  display: grid;
  gap: 12px;
  padding: 20px 16px 32px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.gallery button {
  aspect-ratio: 1;
  border: 0;
  border-radius: 10px;
  background-position: center;
  background-size: cover;
  cursor: pointer;
}
