// A lint rule. A browser draws text anywhere, but a phone only inside <Text>.

// These put their children inside a <Text> of their own.
const TEXT_HOLDERS = ['Text', 'IconRow'];

/** Whether an expression can be seen to give a string or a number. */
function givesText(node) {
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'string' || typeof node.value === 'number';
    case 'TemplateLiteral':
      return true;
    case 'CallExpression':
      return /^(format|describe)[A-Z]/.test(node.callee.name);
    case 'MemberExpression':
      return node.property.name === 'length';
    case 'ConditionalExpression':
      return givesText(node.consequent) || givesText(node.alternate);
    case 'LogicalExpression':
      return givesText(node.left) || givesText(node.right);
    default:
      return false;
  }
}

// JSX drops only the white space that holds a line break.
const isDrawn = (text) => /\S/.test(text) || !text.includes('\n');

export const noBareText = {
  meta: { messages: { bare: 'Text outside <Text> is an error on a phone.' } },
  create(context) {
    function check(node) {
      const ancestors = context.sourceCode.getAncestors(node);
      const holder = ancestors.findLast(({ type }) => type === 'JSXElement');
      if (!TEXT_HOLDERS.includes(holder?.openingElement.name.name)) {
        context.report({ node, messageId: 'bare' });
      }
    }
    return {
      JSXText: (node) => isDrawn(node.value) && check(node),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer': (node) =>
        givesText(node.expression) && check(node),
    };
  },
};
