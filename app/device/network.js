import NetInfo from '@react-native-community/netinfo';

// Left alone, the library asks Google every minute if the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // An unknown state is worth a try.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
