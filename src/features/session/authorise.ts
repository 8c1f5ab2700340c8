import { isAxiosError } from 'axios';

import { refusalIn } from '../api/failure.ts';
import type { Thunk } from '../store/store.ts';
import { forgetSession } from './signInAndOut.ts';

/** Puts the session's token on every request, and ends the session when the server disowns it. */
export const authoriseRequests =
  (): Thunk<() => void> =>
  (dispatch, getState, { network }) => {
    const { request, response } = network.http.interceptors;
    const bearer = (): string | undefined => {
      const { token } = getState().session;
      return token ? `Bearer ${token}` : undefined;
    };

    const signing = request.use(
      config => {
        config.headers.Authorization ??= bearer();
        return config;
      },
      null,
      // The token is that of whoever is signed in at the moment of the call.
      { synchronous: true },
    );
    const watching = response.use(null, async (error: unknown) => {
      const isOurs = isAxiosError(error) && error.config?.headers.Authorization === bearer();
      if (isOurs && refusalIn(error)?.status === 401) await dispatch(forgetSession());
      throw error;
    });

    return () => {
      request.eject(signing);
      response.eject(watching);
    };
  };
