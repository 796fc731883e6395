import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that closes a screen whose work is done, without its guard's question. Given
 * an earlier screen's name, it closes that one and all after it.
 */
export function useFinishScreen(firstToClose?: keyof ReactNavigation.RootParamList): () => void {
  const navigation = useNavigation();
  const route = useRoute();
  const name = firstToClose ?? route.name;

  return () => {
    // The user may have left already, while the work was under way.
    if (!navigation.isFocused()) return;
    navigation.dispatch((state) => {
      const kept = state.routes.findLastIndex((each) => each.name === name);
      return CommonActions.reset({
        ...state,
        routes: state.routes.slice(0, kept),
        index: kept - 1,
      });
    });
  };
}
