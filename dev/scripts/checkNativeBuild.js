// Runs the parts of a native build that need neither Xcode nor the Android SDK.
import { rm } from 'node:fs/promises';
import {
  checkAutolinking,
  checkCodegen,
  listNativePackages,
} from '../native/nativeModules.js';
import { OUTPUT_DIRECTORY, PLATFORMS } from '../native/project.js';
import { checkReleaseBundle } from '../native/releaseBundle.js';

function reportProblems(checkName, problems) {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

const nativePackages = await listNativePackages();
reportProblems(
  `autolinking of ${nativePackages.length} packages`,
  await checkAutolinking(nativePackages),
);
for (const platform of PLATFORMS) {
  reportProblems(
    `${platform} codegen`,
    await checkCodegen(nativePackages, platform),
  );
  reportProblems(
    `${platform} release bundle`,
    await checkReleaseBundle(platform),
  );
}
