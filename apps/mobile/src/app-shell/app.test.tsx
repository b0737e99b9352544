import { toListRow } from '@consumer-safety/core/content/list-row';
import { proofOf } from '@consumer-safety/core/redress/passcode';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { kept } from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { queryClient } from '../data/api/query-client.ts';
import { syncRecallIndex } from '../data/check/recall-index.ts';
import { products } from '../data/products/products.ts';
import { alertFor } from '../data/products/watch-products.ts';
import { requestStore } from '../data/redress/request-store.ts';
import { textFiles } from '../platform/text-files';
import { App } from './app.tsx';

const mockCamera = { permission: { hasPermission: false, canRequestPermission: false }, props: undefined };
jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: () => mockCamera.permission,
  useCameraDevice: () => mockCamera.device,
  useObjectOutput: (options) => options,
  isScannedCode: (object) => 'value' in object,
  Camera: (props) => {
    mockCamera.props = props;
    return null;
  },
}));

const RECALL = {
  id: 'r',
  sourceId: 'content',
  type: 'recall',
  title: 'Pipwick stroller',
  productName: 'Pipwick stroller',
  hazard: 'The wheel can come off',
  category: 'goods',
  scope: 'overseas',
  sourceBody: 'Example Agency',
  publishedAt: '2030-01-05',
  language: 'en',
  body: '',
  tags: [],
};
const REPLIES = {
  '/health': { mode: 'standard', storeId: 's', sample: false },
  '/search': { items: [toListRow(RECALL)], nextCursor: null },
  '/items/r': RECALL,
  '/bodies': {
    practice: false,
    checkedOn: '2030-01-05',
    bodies: [
      {
        id: 'kca',
        name: { ko: '', en: '' },
        takes: { ko: '', en: '' },
        doesNotTake: { ko: '', en: '' },
        site: 'https://example.com',
        connected: true,
      },
    ],
  },
  '/check': {
    recalls: { outcome: 'match', items: [{ ...RECALL, reason: 'code' }], sources: [] },
    certification: { status: 'needs_number' },
    product: null,
  },
};
const SLOW = { timeout: 60_000 };
const find = (text) => screen.findByText(text, {}, SLOW);
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, SLOW));

function open(link, replies = REPLIES) {
  global.fetch = jest.fn(async (url) => {
    const reply = replies[new URL(url).pathname];
    if (!reply) throw new Error('offline');
    return { status: 200, text: async () => JSON.stringify(reply), headers: new Map() };
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  render(<App />);
}

// The whole app runs here, and its storage answers between the test's steps, outside any act().
const { error: logError } = globalThis.console;
jest
  .spyOn(console, 'error')
  .mockImplementation((message, ...rest) => /not wrapped in act/.test(message) || logError(message, ...rest));

afterEach(() => queryClient.clear());

test('from onboarding to a recall, which is shared, bookmarked and deleted', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  open(null);
  await press('button', 'Skip');
  await press('link', /Pipwick stroller/);
  await find('The hazard');
  await press('button', 'Share');
  expect(share.mock.calls[0][0].message).toContain('The wheel can come off');
  await press('button', 'Save to bookmarks');
  await find('Saved to bookmarks');
  await press('button', 'Back');
  await press('tab', 'Bookmarks');
  await press('button', /^Delete: Pipwick/);
  expect(await find('No bookmarks yet')).toBeTruthy();
});

test('a link opens a guide with no connection', async () => {
  open('consumersafety://app/items/guide-gym-contracts', {});
  expect(await find('Estimating the refund')).toBeTruthy();
});

test('a denied camera leaves a note and manual entry', async () => {
  open('consumersafety://app/check');
  await find(/Camera permission is off/);
  fireEvent.changeText(screen.getByLabelText('Barcode, certificate number or name'), '036000291452');
  await press('button', 'Check');
  expect(await find(/has a recall/)).toBeTruthy();
});

describe('a source that has never loaded is named as not searched', () => {
  const source = (name, changes) => ({
    id: name,
    publisher: { ko: name, en: name },
    licence: { ko: '-', en: '-' },
    records: 0,
    newestAt: null,
    updatedAt: null,
    ...changes,
  });
  const unloaded = source('Dodam County', { neverLoaded: true });
  const sources = [source('Hanbyeol City', { records: 1, newestAt: '2030-01-05' }), unloaded];
  const CHECK = 'consumersafety://app/check?code=036000291452';

  async function expectWarning() {
    await find('No recall found in these sources');
    expect(screen.getByText(/Dodam County: not searched/)).toBeTruthy();
    expect(screen.getByText(/Hanbyeol City: up to/)).not.toHaveTextContent(/Dodam/);
  }

  async function syncIndex(known) {
    const page = { storeId: 's', revision: 1, more: false, sources: known, recalls: {} };
    global.fetch = async () => ({ status: 200, text: async () => JSON.stringify(page), headers: new Map() });
    await syncRecallIndex('s', { async onInstalled() {}, async onRecalls() {} });
  }

  test('by the backend', async () => {
    const recalls = { outcome: 'none', items: [], sources };
    open(CHECK, { ...REPLIES, '/check': { ...REPLIES['/check'], recalls } });
    await expectWarning();
  });

  test('offline', async () => {
    await syncIndex(sources);
    open(CHECK, {});
    await expectWarning();
  });

  test('and alone gives no answer', async () => {
    await syncIndex([unloaded]);
    open(CHECK, {});
    expect(await find('Could not check for recalls')).toBeTruthy();
  });
});

test('the camera has a torch, and takes a code on its second read', async () => {
  Object.assign(mockCamera, { permission: { hasPermission: true }, device: { hasTorch: true } });
  open('consumersafety://app/check');
  await press('button', 'Turn the torch on');
  expect(mockCamera.props.torchMode).toBe('on');
  const [output] = mockCamera.props.outputs;
  const scan = (value) =>
    act(() =>
      Platform.OS === 'ios' ? output.onObjectsScanned([{ value }]) : output.onBarcodeScanned([{ rawValue: value }]),
    );
  scan('036000291452');
  expect(screen.queryByText(/has a recall/)).toBeNull();
  scan('0036000291452');
  expect(await find(/has a recall/)).toBeTruthy();
});

test('a request is queued on disk, with its proof only in secure storage', async () => {
  open('consumersafety://app/redress/form', { '/bodies': REPLIES['/bodies'] });
  await screen.findByLabelText('Passcode', {}, SLOW);
  const values = {
    Seller: 'S',
    'Product or service': 'P',
    'Purchase date': 'yesterday',
    Amount: '35k',
    Description: 'The wheel came off at once.',
    'Desired outcome': 'Refund',
    'Your name': 'N',
    'Phone or e-mail': 'nobody@example.com',
    Passcode: 'tulip-4821',
    'Passcode again': 'tulip-4821',
  };
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(screen.getByLabelText(label), text);
  await press('radio', 'Online');
  await press('checkbox', /collection and use/);
  await press('checkbox', /given to this body/);
  await press('button', 'Submit');
  await find('Queued');
  const [request] = await requestStore.all();
  expect(request.form).toMatchObject({
    amount: 35_000,
    consents: { provision: true, version: expect.any(String), at: expect.any(String) },
  });
  expect([...kept.values()]).toEqual([proofOf('tulip-4821')]);
  expect(await textFiles.read(`request-${request.localId}.json`)).not.toMatch(
    new RegExp(`tulip|${proofOf('tulip-4821')}`),
  );
  await press('button', 'Cancel sending');
  await waitFor(() => expect(kept.size).toBe(0), SLOW);
});

test('a recall of a saved product raises one notification, however often it arrives', async () => {
  await products.update(() => [{ id: 'p', name: 'Pipwick 유모차', matches: [], checked: true }]);
  await alertFor([RECALL]);
  await alertFor([RECALL]);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
