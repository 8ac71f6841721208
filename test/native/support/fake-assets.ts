import { readFileSync } from 'node:fs';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

const fontPath = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
const fontFile = new File(Paths.cache, 'asset.ttf');
fontFile.create();
fontFile.write(new Uint8Array(readFileSync(fontPath)));

// jest-expo gives every asset the same id and no file. The app reads only fonts.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function setLocalUri() {
  this.localUri = fontFile.uri;
  return this;
});
