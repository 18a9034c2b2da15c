const iconPaths = require('@mdi/js');

/** Replaces imports from `@mdi/js` with their path strings. Metro would otherwise bundle all 7,000 icons (2.7 MB). */
module.exports = function inlineIcons({ types }) {
  return {
    visitor: {
      ImportDeclaration(declaration) {
        if (declaration.node.source.value !== '@mdi/js') return;
        const declarators = declaration.node.specifiers.map(({ imported, local }) => {
          const iconPath = iconPaths[imported?.name];
          if (!iconPath) throw declaration.buildCodeFrameError(`${local.name} is not a named export of @mdi/js`);
          return types.variableDeclarator(local, types.stringLiteral(iconPath));
        });
        declaration.replaceWith(types.variableDeclaration('const', declarators));
      },
    },
  };
};
