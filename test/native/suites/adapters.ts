import { File } from 'expo-file-system';
import { SecurityLevel } from 'expo-local-authentication';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Platform } from 'react-native';
import { biometrics } from '../../../app/src/adapters/native/biometrics';
import { openDatabase } from '../../../app/src/adapters/native/database';
import { files } from '../../../app/src/adapters/native/files';
import { network } from '../../../app/src/adapters/native/network';
import { secrets } from '../../../app/src/adapters/native/secrets';
import { openFile, shareFile } from '../../../app/src/adapters/native/share-file';
import { SHARE_DIRECTORY } from '../../../app/src/core/device';
import { fakeIntentLauncherModule } from '../support/fake-intent-launcher-module';
import { fakeLocalAuthenticationModule } from '../support/fake-local-authentication-module';
import { setNetworkType } from '../support/fake-network-module';
import { keychain } from '../support/fake-secure-store-module';
import { fakeSharingModule } from '../support/fake-sharing-module';
import { connections, sqliteBuild } from '../support/fake-sqlite-module';

describe('database', () => {
  async function openAndInspect(name: string) {
    await openDatabase(name);
    const { path, executedSql } = connections.at(-1);
    return { path, firstStatement: executedSql[0] };
  }

  afterEach(() => {
    sqliteBuild.hasSqlCipher = true;
  });

  test('first sets a 256-bit key that is in secure storage', async () => {
    const { firstStatement } = await openAndInspect('keyed');

    const [, hexKey] = /^pragma key = "x'([0-9a-f]{64})'"$/.exec(firstStatement);
    expect(keychain.get('database-key.keyed')).toContain(hexKey);
  });

  test('reopens the same file with the same key', async () => {
    expect(await openAndInspect('reopened')).toEqual(await openAndInspect('reopened'));
  });

  test('starts a new file when the key is lost', async () => {
    const { path } = await openAndInspect('lost-key');
    keychain.clear();

    expect((await openAndInspect('lost-key')).path).not.toBe(path);
  });

  test('refuses to store data in a build without SQLCipher', async () => {
    sqliteBuild.hasSqlCipher = false;

    await expect(openDatabase('plain')).rejects.toThrow('no SQLCipher');
  });

  test('returns rows as arrays in column order', async () => {
    const connection = await openDatabase('rows');

    expect(await connection.execute('select ?, 1 union all select null, ?', ['caffè', 2.5])).toEqual([
      ['caffè', 1],
      [null, 2.5],
    ]);
  });

  test('finalizes a failed statement at once, and the cached ones on close', async () => {
    const connection = await openDatabase('failing');
    const { openStatements } = connections.at(-1);
    const cachedCount = openStatements.size;

    await expect(connection.execute('select json(?)', ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });
    expect(openStatements.size).toBe(cachedCount);

    await connection.close();
    expect(openStatements.size).toBe(0);
  });
});

describe('files', () => {
  test('write replaces a file in a new directory', async () => {
    await files.write('first/documents/a.pdf', Uint8Array.of(1));
    await files.write('first/documents/a.pdf', Uint8Array.of(2, 3));

    expect(await files.read('first/documents/a.pdf')).toEqual(Uint8Array.of(2, 3));
  });

  test('list omits subdirectories', async () => {
    await files.write('second/a.jpg', Uint8Array.of(1, 2));
    await files.write('second/nested/b.jpg', Uint8Array.of(1));

    expect(await files.list('second')).toEqual([{ name: 'a.jpg', size: 2 }]);
  });

  test.each(['third', 'third/nested/a.jpg'])('remove deletes %s', async (path) => {
    await files.write('third/nested/a.jpg', Uint8Array.of(1));
    await files.remove(path);

    expect(await files.uri('third/nested/a.jpg')).toBeNull();
  });
});

describe('network', () => {
  test.each(['text', 'json', 'arrayBuffer'])('%s() of a truncated body rejects on abort', async (method) => {
    const server = createServer((_request, response) => response.write('{')).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const controller = new AbortController();
    const response = await network.fetch(`http://127.0.0.1:${server.address().port}`, { signal: controller.signal });

    const body = response[method]();
    controller.abort();
    server.close();

    await expect(body).rejects.toThrow('aborted');
  });

  test('reports only changes between online and offline', () => {
    const listener = jest.fn();
    const unsubscribe = network.onChange(listener);

    (['NONE', 'WIFI', 'WIFI', 'CELLULAR'] as const).forEach(setNetworkType);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('unlock', () => {
  test('is available with only a passcode', async () => {
    fakeLocalAuthenticationModule.getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.SECRET);

    expect(await biometrics.isAvailable()).toBe(true);
  });

  test('is unavailable without a screen lock', async () => {
    fakeLocalAuthenticationModule.getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);

    expect(await biometrics.isAvailable()).toBe(false);
  });
});

test('secrets accept a key with characters that SecureStore rejects', async () => {
  await secrets.set('unlock:anna@example.com', 'on');

  expect(await secrets.get('unlock:anna@example.com')).toBe('on');
});

test('a shared file name cannot leave the share directory', async () => {
  await shareFile({ name: '../FT/12.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) });

  expect(fakeSharingModule.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/shared\/\.\.-FT-12\.pdf$/),
    expect.anything(),
  );
});

test('a shared file is in the directory that signing out removes', async () => {
  await shareFile({ name: 'FT-12.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) });

  expect(await files.list(SHARE_DIRECTORY)).toEqual([{ name: 'FT-12.pdf', size: 1 }]);
});

describe('openFile', () => {
  const invoice = { name: 'FT-3.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) };

  beforeEach(() => fakeSharingModule.shareAsync.mockClear());

  if (Platform.OS === 'android') {
    test('starts a viewer with read access to the content URI', async () => {
      jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValueOnce('content://provider/FT-3.pdf');
      await openFile(invoice);

      expect(fakeIntentLauncherModule.startActivity).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: 'content://provider/FT-3.pdf',
        type: 'application/pdf',
        flags: 1,
      });
    });

    test('opens the share sheet when no viewer is installed', async () => {
      const error = new Error('android.content.ActivityNotFoundException: No Activity found to handle Intent');
      fakeIntentLauncherModule.startActivity.mockRejectedValueOnce(error);
      await openFile(invoice);

      expect(fakeSharingModule.shareAsync).toHaveBeenCalled();
    });
  } else {
    test('opens the share sheet', async () => {
      await openFile(invoice);

      expect(fakeSharingModule.shareAsync).toHaveBeenCalled();
    });
  }
});
