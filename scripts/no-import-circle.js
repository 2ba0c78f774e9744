const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const ts = require('typescript');

const { options } = ts.getParsedCommandLineOfConfigFile(require.resolve('../tsconfig.json'), {}, ts.sys);
const imported = new Map();

function resolve(name, from) {
  const found = ts.resolveModuleName(name, from, options, ts.sys).resolvedModule;
  return found && !found.isExternalLibraryImport ? [found.resolvedFileName] : [];
}

function importsOf(file) {
  if (!imported.has(file)) {
    const { importedFiles } = ts.preProcessFile(readFileSync(file, 'utf8'));
    imported.set(
      file,
      importedFiles.flatMap(({ fileName }) => resolve(fileName, file)),
    );
  }
  return imported.get(file);
}

function pathBetween(file, target, seen) {
  if (file === target) return [file];
  if (seen.has(file)) return undefined;
  seen.add(file);
  for (const next of importsOf(file)) {
    const rest = pathBetween(next, target, seen);
    if (rest) return [file, ...rest];
  }
}

/** A lint rule like import/no-cycle, which passes over imports of types. This one does not. */
module.exports = {
  create(context) {
    const seen = new Set();
    return {
      'ImportDeclaration, ExportNamedDeclaration[source]'(node) {
        const [file] = resolve(node.source.value, context.filename);
        const circle = file && pathBetween(file, context.filename, seen)?.map((each) => relative('.', each));
        if (circle) context.report({ node, message: `Imports run in a circle: ${circle.join(' → ')}.` });
      },
    };
  },
};
