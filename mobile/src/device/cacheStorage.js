import AsyncStorage from "@react-native-async-storage/async-storage";

export const cacheStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async multiSet(pairs) {
    // AsyncStorage throws on an empty batch.
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
