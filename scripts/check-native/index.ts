import path from 'node:path';
import {checkAndroidProject} from './checkAndroidProject';
import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkFonts} from './checkFonts';
import {checkIosProject} from './checkIosProject';
import {buildReleaseBundle, readAutolinkingConfig, runCodegen} from './reactNativeTools';

const projectRoot = path.resolve(__dirname, '../..');

function reportResult(name: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const violation of violations) console.log(`     ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

reportResult('Android project', checkAndroidProject(projectRoot));
reportResult('iOS project', checkIosProject(projectRoot));
reportResult('Fonts', checkFonts(projectRoot));
reportResult('Autolinking', checkAutolinking(projectRoot, readAutolinkingConfig(projectRoot)));

runCodegen(projectRoot);
reportResult('Codegen', []);

for (const platform of ['android', 'ios']) {
  const bundle = buildReleaseBundle(projectRoot, platform);
  const megabytes = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  reportResult(`${platform} bundle, ${megabytes} MB of bytecode`, checkBundle(projectRoot, bundle));
}
