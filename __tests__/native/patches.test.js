// Reads the installed sources, so these tests fail when a patch is not applied.
import { readText } from './support/projectFiles.js';

const RESIZER = 'node_modules/@bam.tech/react-native-image-resizer';
const PICKER = 'node_modules/react-native-image-picker';

describe('image resizer', () => {
  const podspec = readText(`${RESIZER}/react-native-image-resizer.podspec`);
  const iosSource = readText(`${RESIZER}/ios/ImageResizer.mm`);

  test('the podspec takes its dependencies from React Native', () => {
    expect(podspec).toContain('install_modules_dependencies(s)');
    expect(podspec).not.toContain('s.dependency');
  });

  test('AssetsLibrary is neither linked nor used', () => {
    expect(podspec + iosSource).not.toMatch(/AssetsLibrary|ALAsset/);
  });

  test('iOS rejects when the result cannot be saved', () => {
    expect(iosSource).toMatch(
      /@try \{\s+.*transformImage\(.*\s+resolve\(response\);\s+\} @catch .*\s+reject\(/,
    );
  });

  test('Android subsamples by the longer side', () => {
    expect(
      readText(
        `${RESIZER}/android/src/main/java/com/reactnativeimageresizer/ImageResizer.java`,
      ),
    ).toContain('>= reqHeight || (halfWidth / inSampleSize) >= reqWidth');
  });
});

describe('image picker', () => {
  const androidSource = readText(
    `${PICKER}/android/src/main/java/com/imagepicker/ImagePickerModuleImpl.java`,
  );

  test('iOS invokes the callback at most once', () => {
    expect(readText(`${PICKER}/ios/ImagePickerManager.mm`)).toMatch(
      /if \(!hasResponded\) \{\s+hasResponded = YES;\s+callback\(response\);/,
    );
  });

  test('Android consumes the callback before the asynchronous copy', () => {
    expect(androidSource).toMatch(
      /resultCallback = callback;\s+callback = null;\s+executor\.submit/,
    );
  });

  test('Android responds when HEIC conversion runs out of memory', () => {
    expect(androidSource).toMatch(
      /OutOfMemoryError exception\) \{\s+resultCallback\.invoke/,
    );
  });
});
