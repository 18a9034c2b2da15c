import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { PHONE_DIRECTORY } from './android-paths';
import { formatSignature, type ModuleSignature } from './kotlin-modules';

const DECLARATIONS_PATH = path.join(PHONE_DIRECTORY, 'src/platform/android/native-modules.ts');

function getMembers(type: ts.TypeNode | undefined): readonly ts.TypeElement[] {
  return type && ts.isTypeLiteralNode(type) ? type.members : [];
}

function describeMethod({ name, type, parameters }: ts.MethodSignature): [string, string] {
  const parameterTypes = parameters.map((parameter) => parameter.type!.getText());
  return [name.getText(), formatSignature(type!.getText().startsWith('Promise<'), parameterTypes)];
}

/** A module's type is a literal of methods, alone or intersected with `NativeEmitter<events>`. */
function parseModule(type: ts.TypeNode): ModuleSignature {
  const parts = ts.isIntersectionTypeNode(type) ? [...type.types] : [type];
  const events = parts.filter(ts.isTypeReferenceNode).flatMap((emitter) => getMembers(emitter.typeArguments?.[0]));
  return {
    functions: Object.fromEntries(parts.flatMap(getMembers).filter(ts.isMethodSignature).map(describeMethod)),
    events: events.map(({ name }) => name!.getText()).sort(),
  };
}

export function readTypeScriptModules(): Record<string, ModuleSignature> {
  const text = readFileSync(DECLARATIONS_PATH, 'utf8');
  const { statements } = ts.createSourceFile(DECLARATIONS_PATH, text, ts.ScriptTarget.Latest, true);
  const { members } = statements.filter(ts.isInterfaceDeclaration).find(({ name }) => name.text === 'NativeModules')!;
  return Object.fromEntries(
    members.filter(ts.isPropertySignature).map(({ name, type }) => [name.getText(), parseModule(type!)]),
  );
}
