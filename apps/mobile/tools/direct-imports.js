// A Babel plugin that takes each name from the file that defines it. Metro bundles and runs all
// that an index re-exports, so one constant from core would build every schema at launch.
const { exportsOf, libraryFile } = require('./index-exports');

module.exports = ({ template, types: t }) => {
  /**
   * What stands in for the export `name` of `source`, if it is known. Metro caches this, so the
   * file is left to `definingFile`, which finds it after a move too.
   */
  function direct(name, source, importer) {
    const origin = exportsOf(libraryFile(source, importer)).get(name);
    const module = template.expression.ast`require(${t.stringLiteral(`${source}#${name}`)})`;
    return origin && (origin.name ? t.memberExpression(module, t.identifier(origin.name)) : module);
  }

  /** Replaces every use of a binding, or none where one of them needs the index itself. */
  function replaceUses({ referencePaths }, name, source, importer) {
    const uses = referencePaths.map((use) => {
      const { key, parent, parentPath } = use;
      if (t.isExportSpecifier(parent)) return [];
      if (name) return [use, direct(name, source, importer)];
      const isMember = key === 'object' && t.isMemberExpression(parent, { computed: false });
      if (!isMember) return [];
      return [parentPath, direct(parent.property.name, source, importer) ?? t.buildUndefinedNode()];
    });
    if (!uses.every(([, replacement]) => replacement)) return false;
    for (const [use, replacement] of uses) {
      // A call must not get the module as its `this`.
      const called = use.key === 'callee' || use.key === 'tag';
      use.replaceWith(
        called ? t.sequenceExpression([t.numericLiteral(0), replacement]) : replacement,
      );
    }
    return true;
  }

  function rewriteImport({ node, scope }, importer) {
    const source = node.source.value;
    const file = libraryFile(source, importer);
    if (!file || node.specifiers.length === 0) return false;
    node.specifiers = node.specifiers.filter((specifier) => {
      // zod's `z` is its whole index again.
      const whole = t.isImportNamespaceSpecifier(specifier) || specifier.imported?.name === 'z';
      const name = whole ? null : (specifier.imported?.name ?? 'default');
      return !replaceUses(scope.getBinding(specifier.local.name), name, source, importer);
    });
    return node.specifiers.length === 0;
  }

  /** `export { name } from index` */
  function rewriteExport(statement, importer) {
    const { source, specifiers } = statement.node;
    const file = libraryFile(source.value, importer);
    const sameThere = ({ local }) => local && exportsOf(file).get(local.name)?.name === local.name;
    if (!file || !specifiers.every(sameThere)) return;
    const from = ({ local }) => t.stringLiteral(`${source.value}#${local.name}`);
    statement.replaceWithMultiple(
      specifiers.map((specifier) => t.exportNamedDeclaration(null, [specifier], from(specifier))),
    );
  }

  /** `const whole = require(index)`, as in expo-router. */
  function rewriteRequire({ node: { id, init }, scope }, importer) {
    const source = init?.callee?.name === 'require' && init.arguments[0].value;
    if (!source || !t.isIdentifier(id) || !libraryFile(source, importer)) return false;
    return replaceUses(scope.getBinding(id.name), null, source, importer);
  }

  // By the end the types are gone, and `react-native` is `react-native-web`.
  function exit(program, { filename }) {
    program.scope.crawl();
    for (const statement of program.get('body')) {
      if (statement.isImportDeclaration()) {
        if (rewriteImport(statement, filename)) statement.remove();
      } else if (statement.isExportNamedDeclaration() && statement.node.source) {
        rewriteExport(statement, filename);
      } else if (statement.isVariableDeclaration()) {
        for (const each of statement.get('declarations')) {
          if (rewriteRequire(each, filename)) each.remove();
        }
      }
    }
  }

  return { visitor: { Program: { exit } } };
};
