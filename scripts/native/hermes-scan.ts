import { type NodePath, parseSync, traverse, type types } from '@babel/core';
import { GLOBALS, LACKING_METHODS, LACKING_STATICS, ONLY } from './hermes-has.ts';

/** Something that a device lacks, where it stands in the code, and whether it is only asked after there. */
export type Mention = { name: string; line: number; column: number; probe: boolean };

/** React Native makes each of these the global object. */
const GLOBAL_OBJECT = ['window', 'self', 'globalThis'];
/** The names that bundlers, engines and native libraries give to what they put there themselves. */
const INTERNAL = /^(_|RN\$)/;

function lacking(object: string | undefined, member: string): string | undefined {
  if (object && GLOBAL_OBJECT.includes(object)) return GLOBALS.has(member) ? undefined : member;
  const whole = `${object}.${member}`;
  return LACKING_STATICS.has(whole) || ONLY[object ?? '']?.includes(member) === false ? whole : undefined;
}

/** Whether a value is called, built from or looked into, which throws if it is missing. */
function isReliedOn({ key, parent }: NodePath): boolean {
  if (key === 'callee' || key === 'object') return !('optional' in parent && parent.optional);
  return (
    key === 'superClass' || (key === 'right' && 'operator' in parent && parent.operator === 'instanceof')
  );
}

export function scan(code: string): Mention[] {
  const mentions: Mention[] = [];
  function note(name: string | undefined, { node }: NodePath, probe: boolean) {
    const { line = 0, column = 0 } = node.loc?.start ?? {};
    if (name && !INTERNAL.test(name)) mentions.push({ name, line, column, probe });
  }
  function seeMember(path: NodePath<types.MemberExpression | types.OptionalMemberExpression>) {
    const { object, property, computed } = path.node;
    if (computed || property.type !== 'Identifier') return;
    const global =
      object.type === 'Identifier' && !path.scope.getBinding(object.name) ? object.name : undefined;
    const method = LACKING_METHODS.has(property.name) ? `.${property.name}` : undefined;
    note(lacking(global, property.name) ?? method, path, !isReliedOn(path));
  }
  const tree = parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' });
  if (!tree) throw new Error('The bundle could not be read.');
  traverse(tree, {
    Identifier(path) {
      const { name } = path.node;
      if (GLOBALS.has(name) || path.scope.getBinding(name) || !path.isReferencedIdentifier()) return;
      note(name, path, path.parentPath.isUnaryExpression({ operator: 'typeof' }));
    },
    MemberExpression: seeMember,
    OptionalMemberExpression: seeMember,
  });
  return mentions;
}
