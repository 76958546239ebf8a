import { TestApp } from '../../test/support/TestApp.js';
import { DatePicker } from '../src/device/DatePicker.js';
import { DocumentPreview } from '../src/device/DocumentPreview.js';
import { MapView } from '../src/device/MapView.js';

export const TEST_POSITION = { lat: 44.0462, lng: -123.0921 };

/** Returns `services` on the storage and network of a TestDevice, with the phone's components and mock functions. */
export function createTestServices(device) {
  const createAsyncMock = (result) => jest.fn(async () => result);
  const readPosition = async () => ({
    ...TEST_POSITION,
    accuracyM: 8,
    timestamp: device.getTime().getTime(),
    isMocked: false,
  });
  return {
    ...new TestApp(device).createServices(),
    linking: { prefixes: ['roadtill://'], basePath: '' },
    location: { getPosition: jest.fn(readPosition), hasPermission: createAsyncMock(true) },
    files: { pick: createAsyncMock(null), save: createAsyncMock(true) },
    share: { shareFile: createAsyncMock() },
    print: { printHtml: createAsyncMock(), createPdf: createAsyncMock(new TextEncoder().encode('%PDF-')) },
    links: { openMaps: createAsyncMock(), call: createAsyncMock() },
    components: { DatePicker, DocumentPreview, MapView },
  };
}
