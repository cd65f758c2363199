import { DeviceEventEmitter, Platform } from 'react-native';

/**
 * The phone's network stack. `answers` maps "METHOD /path" to a reply's body;
 * any other request loses its connection.
 */
export function createInternet() {
  const internet = { answers: {}, requests: [] };

  async function answer(id, { method, url, data }) {
    const report = (event, ...details) =>
      DeviceEventEmitter.emit(event, [id, ...details]);
    internet.requests.push({ method, url, body: data.string });
    const path = new URL(url, 'https://api.example').pathname;
    const body = await internet.answers[`${method} ${path}`];
    if (!body) return report('didCompleteNetworkResponse', 'No connection');
    report('didReceiveNetworkResponse', 200, {}, url);
    report('didReceiveNetworkData', JSON.stringify(body));
    report('didCompleteNetworkResponse', null);
  }

  internet.module = {
    abortRequest() {},
    sendRequest: Platform.select({
      android: (method, url, id, headers, data) =>
        answer(id, { method, url, data }),
      ios(request, giveId) {
        const id = internet.requests.length + 1;
        giveId(id);
        answer(id, request);
      },
    }),
  };
  return internet;
}
