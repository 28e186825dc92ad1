import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import fs from 'node:fs';

import { NATIVE_PROTOCOL } from '../../src/extension/native-protocol';
import { readText, resolvePath } from './project-copy';

registerDynamicLanguage({ swift: swiftLanguage });

const swiftPaths = ['modules', 'targets'].flatMap((directory) =>
  fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => `${directory}/${file}`),
);

const findNodes = (node, kind) => node.findAll({ rule: { kind } });
const parseSwift = (source) => parse('swift', source).root();
const listCaptures = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

describe('syntax', () => {
  /** The parser recovers from a missing token by inserting an empty node instead of an ERROR. */
  function listErrors(node) {
    if (node.kind() === 'ERROR' || node.text() === '') {
      return [`${node.kind()} at line ${node.range().start.line + 1}`];
    }
    return node.children().flatMap(listErrors);
  }

  test.each(['func run( { let = }', 'func run() { close(file }', 'enum Store { static let id = 1'])(
    'the parser rejects %s',
    (source) => {
      expect(listErrors(parseSwift(source))).not.toEqual([]);
    },
  );

  test.each(swiftPaths)('%s parses', (swiftPath) => {
    expect(listErrors(parseSwift(readText(swiftPath)))).toEqual([]);
  });
});

describe('NativeProtocol.swift', () => {
  const declarations = findNodes(
    parseSwift(readText('targets/SafariExtension/NativeProtocol.swift')),
    'class_declaration',
  );
  const findDeclaration = (name) => declarations.find((node) => node.field('name').text() === name);

  const JSON_TYPES = { String: 'string', Int: 'number', Bool: 'boolean' };

  /** Both functions describe a type in the same form, such as `{ keys: ['string'] }`. */
  function describeSwiftType(type) {
    if (type.endsWith('?')) return { optional: describeSwiftType(type.slice(0, -1)) };
    if (type.startsWith('[')) return [describeSwiftType(type.slice(1, -1))];
    if (type in JSON_TYPES) return JSON_TYPES[type];
    return Object.fromEntries(
      findNodes(findDeclaration(type), 'property_declaration').map((property) => {
        const [, name, propertyType] = property.text().match(/^let (\w+): (.+)$/);
        return [name, describeSwiftType(propertyType)];
      }),
    );
  }

  function describeSchema(schema) {
    if (schema.type === 'optional') return { optional: describeSchema(schema.wrapped) };
    if (schema.type === 'array') return [describeSchema(schema.item)];
    if (schema.type === 'picklist') return typeof schema.options[0];
    if (schema.type !== 'object') return schema.type;
    return Object.fromEntries(
      Object.entries(schema.entries).map(([name, entry]) => [name, describeSchema(entry)]),
    );
  }

  test('has the request types of native-protocol.ts', () => {
    const cases = findNodes(findDeclaration('RequestType'), 'enum_entry');
    expect(cases.map((node) => node.field('name').text())).toEqual(Object.keys(NATIVE_PROTOCOL));
  });

  describe.each(Object.entries(NATIVE_PROTOCOL))('%s', (type, { request, result }) => {
    const typeName = type[0].toUpperCase() + type.slice(1);

    test('has the same request fields', () => {
      expect(describeSwiftType(`${typeName}Request`)).toEqual(describeSchema(request));
    });

    test('has the same result fields', () => {
      expect(describeSwiftType(`${typeName}Result`)).toEqual(describeSchema(result));
    });
  });
});

describe.each(['StorageLock', 'Translation', 'ExtensionSettings'])('the %s module', (name) => {
  const swift = readText(`modules/native-services/ios/${name}Module.swift`);
  const typeScript = readText('modules/native-services/index.ts');

  test('has the name that TypeScript requires', () => {
    expect(swift).toContain(`Name("${name}")`);
    expect(typeScript).toContain(`requireNativeModule<${name}Module>('${name}')`);
  });

  test('has the functions that TypeScript declares', () => {
    const [declaration] = typeScript.match(new RegExp(`interface ${name}Module {[^}]+`));
    expect(listCaptures(swift, /Function\("(\w+)"\)/g)).toEqual(
      listCaptures(declaration, /^ +(\w+)\(/gm),
    );
  });
});

describe('the shared pod', () => {
  const isShared = (swiftPath) => swiftPath.startsWith('modules/shared/');
  const sharedPaths = swiftPaths.filter(isShared);
  const clientPaths = swiftPaths.filter((swiftPath) => !isShared(swiftPath));

  test.each(['AppGroup', 'MachineTranslation', 'ModelSharing'])(
    'declares each member of %s that the targets use as public',
    (typeName) => {
      const source = readText(`modules/shared/${typeName}.swift`);
      const publicMembers = listCaptures(source, /public static (?:func|let) (\w+)/g);
      const usedMembers = clientPaths.flatMap((swiftPath) =>
        listCaptures(readText(swiftPath), new RegExp(`\\b${typeName}\\.(\\w+)`, 'g')),
      );
      expect(usedMembers).not.toEqual([]);
      expect(publicMembers).toEqual(expect.arrayContaining(usedMembers));
    },
  );

  test('imports neither UIKit nor Expo, because the extension links it', () => {
    const importPattern = /^import (UIKit|Expo)/m;
    expect(sharedPaths.filter((swiftPath) => importPattern.test(readText(swiftPath)))).toEqual([]);
  });
});

test.each([
  ['STORE_ID', 'storeID'],
  ['REVISION_KEY', 'revisionKey'],
])('the app and the handler have the same %s', (typeScriptName, swiftName) => {
  const adapter = readText('src/companion/adapters/mmkv-storage.ts');
  const [, value] = adapter.match(new RegExp(`${typeScriptName} = '(.+)'`));
  expect(readText('targets/SafariExtension/RecordStore.swift')).toContain(
    `${swiftName} = "${value}"`,
  );
});

test('no Swift file logs, so no user text reaches the system log', () => {
  const loggingPattern = /\b(print|debugPrint|NSLog|os_log|Logger)\(|\blog\./;
  expect(swiftPaths.filter((swiftPath) => loggingPattern.test(readText(swiftPath)))).toEqual([]);
});
