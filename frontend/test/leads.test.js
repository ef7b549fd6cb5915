import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { buildUser, renderApp } from './support/renderApp';

const PROVIDER = buildUser('provider', { name: 'Ravi Kumar' });
const THREAD_PATH = '/leads/lead-1';

const buildMessage = (second, text, fields) => ({
  id: `message-${second}`,
  leadId: 'lead-1',
  senderId: 'learner-1',
  clientId: null,
  text,
  sentAt: `2026-01-11T10:00:0${second}.000Z`,
  readAt: null,
  ...fields,
});

const LEAD = {
  id: 'lead-1',
  listingId: 'listing-1',
  listingName: 'Bright Minds Tuition',
  learnerId: 'learner-1',
  learnerName: 'Priya Nair',
  learnerPhone: '+919845098450',
  status: 'new',
  note: '',
  utcOffsetMinutes: 330,
  canSend: true,
  lastMessage: buildMessage(0, 'Do you have a seat?'),
};

/** Opens a thread whose server holds `messages`; a test may add to them. */
const openThread = async ({ handlers, services } = {}) => {
  const messages = [LEAD.lastMessage];
  const app = await renderApp({
    user: PROVIDER,
    path: THREAD_PATH,
    services,
    handlers: {
      [`GET ${THREAD_PATH}`]: LEAD,
      [`GET ${THREAD_PATH}/messages`]: ({ params: { since } }) => ({
        items: since ? messages.filter(({ sentAt }) => sentAt > since) : [...messages].reverse(),
        nextCursor: null,
        readThrough: null,
      }),
      [`POST ${THREAD_PATH}/messages`]: ({ body }) => {
        messages.push(buildMessage(messages.length, body.text, { ...body, senderId: PROVIDER.id }));
        return messages.at(-1);
      },
      [`POST ${THREAD_PATH}/read`]: '',
      ...handlers,
    },
  });
  await screen.findByText('Do you have a seat?');
  await waitFor(() => expect(app.realtime.isConnected).toBe(true));
  return { ...app, messages };
};

const submitMessage = (text) => {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
};

const listRequests = (server, route) =>
  server.requests.filter((request) => request.route === route);

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('message:new shows the message and marks it read', async () => {
  const { server, realtime, messages } = await openThread();
  messages.push(buildMessage(1, 'Any news?'));
  realtime.emit('message:new', { leadId: LEAD.id });
  await screen.findByText('Any news?');
  await waitFor(() =>
    expect(listRequests(server, `POST ${THREAD_PATH}/read`).at(-1).body).toEqual({
      through: messages[1].sentAt,
    }),
  );
});

test('a message that was missed just before the user’s own is still fetched, in order', async () => {
  const { messages } = await openThread();
  messages.push(buildMessage(1, 'Any news?'));
  submitMessage('Yes');
  await screen.findByText('Any news?');
  const texts = screen.getAllByText(/^(Any news\?|Yes)$/).map(({ children: [text] }) => text);
  expect(texts).toEqual(['Any news?', 'Yes']);
});

test('a refused message shows the reason, and its retry repeats the key', async () => {
  const { server } = await openThread({
    handlers: {
      [`POST ${THREAD_PATH}/messages`]: () => {
        throw { status: 429, error: { code: 'rate_limited', message: 'Wait a moment' } };
      },
    },
  });
  submitMessage('Yes');
  await screen.findByText('Not sent. Wait a moment');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(listRequests(server, `POST ${THREAD_PATH}/messages`)).toHaveLength(2));
  const [first, second] = listRequests(server, `POST ${THREAD_PATH}/messages`);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a draft survives a restart', async () => {
  await openThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'We meet on');
  screen.unmount();
  await openThread();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('We meet on');
});

test('Call hands the shared number to the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openThread();
  fireEvent.press(screen.getByRole('button', { name: 'Call Priya Nair' }));
  expect(openUrl).toHaveBeenCalledWith('tel:+919845098450');
});

test('the lead bar makes room while the keyboard is open', async () => {
  await openThread();
  const keyboardEvent = { endCoordinates: { screenY: 500, height: 300 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByText('Convert to student')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByText('Convert to student')).toBeOnTheScreen();
});

test('the push gateway is told when the session ends', async () => {
  const pushGateway = { register: async () => {}, unregister: jest.fn(async () => {}) };
  const { server } = await openThread({ services: { pushGateway } });
  server.handlers[`POST ${THREAD_PATH}/messages`] = () => {
    throw { status: 401, error: { code: 'unauthorized', message: 'Please sign in' } };
  };
  submitMessage('Yes');
  await waitFor(() => expect(pushGateway.unregister).toHaveBeenCalledWith(PROVIDER.id));
});

test('the socket closes in the background, and the thread catches up in the foreground', async () => {
  const { realtime, messages } = await openThread();
  act(() => focusManager.setFocused(false));
  expect(realtime.isConnected).toBe(false);
  messages.push(buildMessage(1, 'Any news?'));
  act(() => focusManager.setFocused(true));
  expect(await screen.findByText('Any news?')).toBeOnTheScreen();
  expect(realtime.isConnected).toBe(true);
});

test('a push gateway that fails to register leaves the app working', async () => {
  const pushGateway = { register: jest.fn().mockRejectedValue(new Error('Permission denied')) };
  await openThread({ services: { pushGateway } });
  submitMessage('Yes');
  expect(await screen.findByRole('button', { name: /^You: Yes.*Sent$/ })).toBeOnTheScreen();
  expect(pushGateway.register).toHaveBeenCalledWith(PROVIDER.id);
});
