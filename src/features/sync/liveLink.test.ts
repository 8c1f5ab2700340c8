import { openLiveLink } from './liveLink.ts';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest wait that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const openLink = () => {
  const sockets = [];
  const heard = { onUpOrDown: jest.fn(), onMessage: jest.fn(), onSessionEnded: jest.fn() };
  const openSocket = () => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  const pong = () => sockets.at(-1).onmessage({ data: '{"type":"pong"}' });

  return {
    ...openLiveLink({ openSocket, token: 'secret', ...heard }),
    ...heard,
    sockets,
    pong,
    comeUp: () => {
      sockets.at(-1).onopen();
      pong();
    },
    /** Closes the socket, and gives the milliseconds until the link tries again. */
    drop: () => {
      const droppedAt = Date.now();
      sockets.at(-1).onclose({ code: 1006 });
      jest.advanceTimersToNextTimer();
      return Date.now() - droppedAt;
    },
  };
};

test('the link sends the token first, and is up once the server answers', () => {
  const { sockets, pong, onUpOrDown } = openLink();

  sockets[0].onopen();
  expect(JSON.parse(sockets[0].send.mock.calls[0][0])).toMatchObject({ token: 'secret' });
  expect(onUpOrDown).not.toHaveBeenCalled();

  pong();
  expect(onUpOrDown).toHaveBeenCalledTimes(1);
});

test('a quiet link is pinged after 15 seconds, and kept when it answers', () => {
  const { sockets, comeUp, pong } = openLink();
  comeUp();

  jest.advanceTimersByTime(15_000);
  expect(sockets[0].send).toHaveBeenLastCalledWith('{"type":"ping"}');
  pong();
  jest.advanceTimersByTime(14_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a link that leaves a ping unanswered for 8 seconds is replaced', () => {
  const { sockets, comeUp, onUpOrDown } = openLink();
  comeUp();

  jest.advanceTimersByTime(15_000 + 8_000 + 500);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
  expect(onUpOrDown).toHaveBeenCalledTimes(2);
});

test('a socket that never opens is given up, and the phone catches up without it', () => {
  const { sockets, onUpOrDown } = openLink();

  jest.advanceTimersByTime(8_500);

  expect(sockets).toHaveLength(2);
  expect(onUpOrDown).toHaveBeenCalledTimes(1);
});

test('the wait between attempts doubles up to 15 seconds, and starts over after a success', () => {
  const { drop, comeUp } = openLink();

  expect(Array.from({ length: 7 }, drop)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  comeUp();
  expect(drop()).toBe(500);
});

test('a session that has ended is reported and not tried again', () => {
  const { sockets, onSessionEnded } = openLink();

  sockets[0].onclose({ code: 4401 });

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a closed link leaves no socket or timer behind', () => {
  const { sockets, comeUp, close } = openLink();
  comeUp();

  close();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
