import { createStoreServices } from '@genba/dev/testing/storeServices';
import { createApi } from '@genba/mobile/services/api/api';
import { restoreSession, startSession } from '@genba/mobile/stores/accountThunks';
import { saveState } from '@genba/mobile/stores/deviceThunks';
import { createAppStore } from '@genba/mobile/stores/store';
import { AxiosError, getAdapter } from 'axios';

import { API_URL } from './environment';

const sendHttpRequest = getAdapter('http');
const waitForever = () => new Promise(() => {});

/** The app's real store and sync code against the real server, over a network that loses messages. */
export class SimulatedDevice {
  /** The probability that a request is lost, and likewise its response. */
  lossRate = 0.25;
  readonly services = createStoreServices(sendHttpRequest, API_URL);
  store;
  private process = { remainingWriteCount: Infinity };

  constructor(private readonly random: () => number) {}

  async signIn(authResponse) {
    await this.launchApp();
    await this.store.dispatch(startSession(authResponse, { isNewAccount: true }));
    await this.store.dispatch(saveState());
  }

  /** Lets the running app make `writeCount` more storage calls, after which it makes no call at all. */
  killAppAfter(writeCount) {
    this.process.remainingWriteCount = writeCount;
  }

  async launchApp() {
    this.killAppAfter(0);
    const process = { remainingWriteCount: Infinity };
    this.process = process;
    const { storage } = this.services;
    const guardWrite = (write) => (argument) => (process.remainingWriteCount-- > 0 ? write(argument) : waitForever());

    this.store = createAppStore({
      ...this.services,
      api: createApi(API_URL, (config) =>
        process.remainingWriteCount > 0 ? this.sendUnreliably(config) : waitForever(),
      ),
      storage: {
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        multiSet: guardWrite((entries) => storage.multiSet(entries)),
        multiRemove: guardWrite((keys) => storage.multiRemove(keys)),
      },
    });
    await this.store.dispatch(restoreSession());
  }

  private async sendUnreliably(config) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [isRequestLost, isResponseLost] = [this.random() < this.lossRate, this.random() < this.lossRate];
    if (isRequestLost) throw networkError;
    const response = await sendHttpRequest(config);
    if (isResponseLost) throw networkError;
    return response;
  }
}
