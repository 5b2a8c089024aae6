import {useAppNavigation} from './routes';

/** Returns a function that runs `navigate` only if the screen still has focus. */
export function useExitScreen() {
  const navigation = useAppNavigation();
  return (
    navigate: (navigator: typeof navigation) => void = navigator =>
      navigator.goBack(),
  ) => {
    if (navigation.isFocused()) {
      navigate(navigation);
    }
  };
}
