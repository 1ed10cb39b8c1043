const { SETTING_PREFIX } = require('./readSettings');

/**
 * Babel plugin that replaces `process.env.TIDELANE_*` with its value in `settings`.
 * An unset variable fails the build when `isRequired` is true, and becomes '' otherwise.
 */
module.exports = function inlineSettings({ types }, { settings, isRequired }) {
  return {
    name: 'inline-settings',
    visitor: {
      MemberExpression(expression) {
        const { name } = expression.node.property;
        const readsEnvironment = expression.get('object').matchesPattern('process.env');
        if (!readsEnvironment || !name?.startsWith(SETTING_PREFIX)) return;

        const value = settings[name] ?? '';
        if (isRequired && value === '') {
          throw expression.buildCodeFrameError(
            `A release build requires ${name}. Set it in mobile/.env (see mobile/.env.example) or in the environment.`,
            Error,
          );
        }
        expression.replaceWith(types.stringLiteral(value));
      },
    },
  };
};
