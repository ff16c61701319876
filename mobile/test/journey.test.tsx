import { join } from 'node:path';
import { addDays, format } from 'date-fns';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ExpoRoot, router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { colorScheme } from 'nativewind';
import { Platform, Share, StyleSheet } from 'react-native';
import { PALETTES, TYPE_SCALE } from '@/theme/tokens';
import { camera } from './device/camera';
import './device/network';
import { onServer, startServer, stopServer } from './server';
import { control, eventually, fill, pickDate, see, tap } from './user';

// The library's own mock draws a sheet in place, among the screens that an open sheet hides from a screen reader.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  return {
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeAll(async () => {
  expect(Platform.OS).toBe(process.env.EXPO_OS);
  await startServer();
  camera.jpeg = Uint8Array.from(await onServer('jpeg'));
});
afterAll(stopServer);

// NativeWind reports a class that would remount its component through console.log.
const complaints = (['log', 'warn', 'error'] as const).map((level) => jest.spyOn(console, level));

beforeEach(() => {
  // The server's events arrive when they like, so updates outside act() are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Not renderRouter, which freezes the clock: the server and its socket keep real time.
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location="/" />);
});
afterEach(async () => {
  await act(() => require('@/auth').wipeSession());
  expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]);
});

async function checkStyles() {
  const button = await control('Create an account');
  const [fontSize, lineHeight] = TYPE_SCALE.body;
  expect(screen.getByText(/^Meet homeowners/)).toHaveStyle({ fontSize, lineHeight });
  expect(screen.getByText('Create an account')).toHaveStyle({ fontSize, fontFamily: 'DMSans_600SemiBold' });
  for (const scheme of ['dark', 'light'] as const) {
    act(() => colorScheme.set(scheme));
    expect(button).toHaveStyle({ minHeight: 44, backgroundColor: PALETTES[scheme].action.toLowerCase() });
  }
}

async function signUp() {
  await tap('Create an account');
  await control('Create account');
  await act(async () => fireEvent(screen.getByLabelText('First name'), 'focus'));
  expect(screen.getByLabelText('First name')).toHaveStyle({ borderColor: PALETTES.light.action.toLowerCase() });
  await fill({
    'First name': 'Margaret',
    'Last initial': 'T',
    Email: 'margaret@example.com',
    Password: 'a long password',
  });
  await tap(/terms/i, 'checkbox');
  await tap('Create account');
}

async function onboard() {
  await tap('House', 'radio');
  await fill({ Suburb: 'cottes' });
  // `border-hairline` is our colour, and must not also bring NativeWind's hairline width.
  expect(await control('Cottesloe WA 6011')).not.toHaveStyle({ borderWidth: StyleSheet.hairlineWidth });
  await tap('Cottesloe WA 6011');
  await fill({ Bedrooms: '4', Bathrooms: '2', 'Car spaces': '1', 'Estimated value': '1200000' });
  await tap('Add photos');
  await control('Photo 1 of 1');
  await tap('Next');

  await tap('House', 'checkbox');
  await fill({ 'Fewest bedrooms': '2', 'Most bedrooms': '3', 'Lowest price': '800k', 'Highest price': '1400000' });
  await tap('Next');

  await fill({ 'Suburb or postcode': '6011' });
  await tap('Cottesloe WA 6011');
  await tap('Next');

  await tap('In 3 to 6 months', 'radio');
  await tap('Cash buyer', 'radio');
  await tap('Save my profile');
}

async function verify() {
  await fill({ 'Legal name': 'Margaret Zoë Thompson' });
  await pickDate('Date of birth', new Date(1953, 3, 18, 0, 5));
  await tap('Photograph your ID');
  await tap('Take a selfie');
  await eventually(() => screen.getByLabelText('Selfie'));
  await tap('Submit for review');
  await see("We're checking your details");
  expect(camera.filesLeft()).toEqual([]);

  await tap('Go to Matches');
  await eventually(() => screen.getByTestId('locked-card'));
  expect(screen.queryByText(/Cottesloe/)).toBeNull();
  expect(await onServer('approveVerification')).toMatchObject({
    legalName: 'Margaret Zoë Thompson',
    dob: '1953-04-18',
  });
}

async function saveHome() {
  await tap('Save', 'checkbox');
  await tap('Add a note');
  await fill({ 'Your note': 'Ask about the roof' });
  await tap('Save');
  await tap('Saved');
  await control('Edit note');
  await see('Ask about the roof');
  await tap('Back');
}

async function connect() {
  await tap(/House in Cottesloe/);
  await see(/Blair T\./);
  await tap('Connect');
  await control(/^Withdraw/);
  const match = await onServer('neighbourConnects', require('@/auth').currentUser.get().id);
  expect(match).toMatchObject({ status: 'connected', twoWay: true, property: { photos: [expect.anything()] } });
  await tap(/^Chat$/);
  return match.conversationId!;
}

async function chat(conversationId: string) {
  await fill({ Message: 'Could we visit on Saturday? 🏡' });
  await tap('Send');
  expect(await onServer('neighbourHears')).toMatchObject({ text: 'Could we visit on Saturday? 🏡' });
  await see('Sent');
  await onServer('neighbourSays', conversationId, 'Saturday suits us.');
  await see('Saturday suits us.');
}

async function view() {
  const day = addDays(new Date(), 5);
  await tap('Arrange a viewing');
  await pickDate('Day', day);
  await pickDate('Time (Perth time)', new Date(2027, 0, 15, 14, 30));
  await tap('Propose this time');
  await see(/^Waiting for Blair/);
  await onServer('neighbourConfirms', '12 Invented Street');
  await see('12 Invented Street, Cottesloe WA 6011');

  await tap('Add to calendar');
  await eventually(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType: 'text/calendar' });
  expect(await new File(uri).text()).toContain(`DTSTART:${format(day, 'yyyyMMdd')}T063000Z`);
}

async function offer(conversationId: string) {
  const settles = addDays(new Date(), 120);
  await tap('Make offer');
  await fill({ 'Amount (AUD)': '1.2m' });
  await pickDate('Proposed settlement date', settles);
  expect(await control('Send offer')).toBeDisabled();
  await tap('I understand this offer is indicative and non-binding', 'checkbox');
  await tap('Send offer');
  await see('Your offer');

  const accepted = await onServer('neighbourAccepts', conversationId);
  expect(accepted).toMatchObject({ amountAud: 1_200_000, settlementDate: format(settles, 'yyyy-MM-dd') });
  await see('Accepted (non-binding)');
}

async function shareDetails(conversationId: string) {
  await tap('More options');
  await tap(/Details and brief$/);
  await tap('Share my details');
  await tap(/Share my phone number$/, 'checkbox');
  await fill({ Phone: '0491 570 006' });
  await tap('Save what I share');
  await control('Take back: Phone');
  expect(await onServer('neighbourReadsDetails', conversationId)).toMatchObject({ phone: '0491 570 006' });

  const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share brief');
  expect(shareSheet.mock.lastCall![0].message).toMatch(/^NON-BINDING.*12 Invented Street.*\$1,200,000/s);
}

async function finishMove() {
  await tap(/^My move/);
  await tap(/Viewed/, 'checkbox');
  await see('Appoint an agent for your purchase');
  await tap(/Settled/, 'checkbox');
  await tap('Yes, it has settled');
  await see('Find a buyer');
  await tap(/Offers on my home/);
  await see('No offers yet');
  act(() => router.back());
  await tap(/I've sold elsewhere/);
  await tap('Yes, mark as done');
  await tap("We've moved");
  await tap('Yes, finish my move');
  await control('Start a new move');
}

// A photo pager draws nothing until it knows its size, and nothing is laid out here.
function measurePager() {
  const pager = screen.UNSAFE_getAllByProps({ pagingEnabled: true }).at(-1)!;
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
}

async function lookAround() {
  act(() => router.dismissAll());
  await tap(/^Chats/, 'tab');
  await tap(/^Blair/);
  await see('Saturday suits us.');
  await tap('Back');
  await tap('Move team', 'tab');
  await control('Find me one');
  await tap('Profile', 'tab');
  await tap('See my home as others do');
  await see('1 of 1');
  measurePager();
  await tap('Open photo 1 of 1');
  measurePager();
  await tap('Zoom in');
  act(() => router.back());
}

async function signIn({ email, password }: { email: string; password: string }) {
  await tap('Sign in');
  await fill({ Email: email, Password: password });
  await tap('Sign in');
}

async function signOut() {
  await tap('Settings');
  await tap('Sign out');
  await tap('Yes, sign out');
  await control('Create an account');
}

test('a new member goes from sign-up to moving day', async () => {
  await checkStyles();
  await signUp();
  await onboard();
  await verify();
  await saveHome();
  const conversationId = await connect();
  await chat(conversationId);
  await view();
  await offer(conversationId);
  await shareDetails(conversationId);
  await lookAround();
  await tap('Move team', 'tab');
  await finishMove();
  act(() => router.back());
  await tap('Profile', 'tab');
  await signOut();
});

test('staff sign in and enlarge an ID photo, which is never cached', async () => {
  await onServer('addApplicant', 'Pat Applicant');
  await signIn(await onServer('addAccount', 'admin'));
  await tap(/Verification queue/);
  await tap(/^Pat /);
  await tap('Enlarge Selfie');
  await tap('Zoom in');
  await control('Zoom out');
  const source = { uri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) };
  expect(screen.UNSAFE_getAllByType(Image).at(-1)!.props).toMatchObject({ source, cachePolicy: 'none' });
});

test('the last member joins a circle, which opens its chats and shows on My move', async () => {
  await signIn(await onServer('addMemberInvitedToCircle'));
  await tap(/An invitation to a move circle/);
  await see('You are invited: 2 of 3 have joined');
  await tap("I'm interested");
  await see('Everyone has joined');
  await tap('Chat with Ben');
  await control('Make offer');

  act(() => router.dismissAll());
  await tap('Move team', 'tab');
  await tap(/^My move/);
  await tap(/My circle for Ben's home/);
  await tap('Leave this circle');
  await tap('Yes, leave');
  await see(/^This circle is not going ahead/);
});

test('a seller connects with a buyer, answers their offer and finds the sale on My move', async () => {
  await signIn(await onServer('addSeller'));
  await tap(/buyers? for my home$/);
  await tap(/Blair T\./);
  await see('Blair may want to buy');
  await tap('Connect');
  await control(/^Withdraw/);
  const { conversationId } = await onServer('neighbourConnects', require('@/auth').currentUser.get().id);
  await onServer('neighbourOffers', conversationId!);

  act(() => router.dismissAll());
  await see('Needs your answer');
  await tap(/An offer from Blair T\./);
  await tap('Respond');
  await tap('Accept (non-binding)');
  await tap(/My move$/);
  await tap(/Agents appointed/, 'checkbox');
  await see('Sign the contract for your sale');
});
