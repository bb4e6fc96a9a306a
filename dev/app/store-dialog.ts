import { Alert } from 'react-native';

/** Like a real store's sheet, it is drawn by the system and not by the app. */
export function showStoreDialog<Choice extends string>(
  message: string,
  choices: Choice[],
): Promise<Choice | undefined> {
  return new Promise((resolve) => {
    const buttons = choices.map((choice) => ({ text: choice, onPress: () => resolve(choice) }));
    Alert.alert('Stand-in store', message, buttons);
  });
}
