const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const getPackageDirectory = (packageName) => path.dirname(require.resolve(`${packageName}/package.json`));
const getOutputDirectory = (platform) => path.join(PROJECT_DIRECTORY, 'build', platform);

async function runCommand(executablePath, commandArguments) {
    await promisify(execFile)(executablePath, commandArguments, { cwd: PROJECT_DIRECTORY, maxBuffer: Infinity });
}

/** Throws if any of `sourcePaths`, which are absolute, is inside a forbidden directory of the project. */
function assertReleaseSources(platform, sourcePaths) {
    const forbiddenPaths = sourcePaths
        .map((sourcePath) => path.relative(PROJECT_DIRECTORY, sourcePath))
        .filter((relativePath) => FORBIDDEN_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
    if (forbiddenPaths.length > 0) {
        throw new Error(`The ${platform} bundle contains development modules: ${forbiddenPaths.join(', ')}`);
    }
}

/** Does not minify, like the Gradle and Xcode builds, because hermesc compiles the result. */
async function buildBundle(platform) {
    const outputDirectory = getOutputDirectory(platform);
    const sourceMapPath = path.join(outputDirectory, 'index.bundle.map');
    await fs.rm(outputDirectory, { recursive: true, force: true });
    await runCommand(process.execPath, [
        path.join(getPackageDirectory('react-native'), 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        // Metro defaults to a single worker on two cores.
        `--max-workers=${os.availableParallelism()}`,
        `--bundle-output=${path.join(outputDirectory, 'index.bundle')}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`
    ]);
    assertReleaseSources(platform, JSON.parse(await fs.readFile(sourceMapPath, 'utf8')).sources);
}

async function compileBundle(platform) {
    const compilerPath = path.join(getPackageDirectory('hermes-compiler'), 'hermesc', HERMESC_PATHS[process.platform]);
    const bundlePath = path.join(getOutputDirectory(platform), 'index.bundle');
    const bytecodePath = path.join(getOutputDirectory(platform), 'index.hbc');
    await runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

    const { size } = await fs.stat(bytecodePath);
    console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${(size / 1e6).toFixed(1)} MB`);
}

/** Metro uses every core and hermesc uses one, so only the compilations run in parallel. */
async function buildRelease() {
    for (const platform of PLATFORMS) {
        console.log(`Bundling index.js for ${platform}`);
        await buildBundle(platform);
    }
    await Promise.all(PLATFORMS.map(compileBundle));
}

if (require.main === module) {
    buildRelease().catch((error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
}

module.exports = { assertReleaseSources };
