// A browser has no transitions and we draw our own bars, so the libraries' navigators would only slow a launch with
// headers and animations that never show.
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/** A screen is drawn when it is first opened, and from then on is only hidden, so that it keeps its place and its text. */
function Scene({ open, draw }: { open: boolean; draw?(): ReactNode }): ReactNode {
  const [wasOpen, setWasOpen] = useState(open);
  if (open && !wasOpen) setWasOpen(true);
  return wasOpen && <View style={open ? styles.open : styles.hidden}>{draw?.()}</View>;
}

function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  return state.routes.map(({ key }, index) => (
    <Scene key={key} open={index === state.index} draw={descriptors[key]?.render} />
  ));
}

function Stack({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { id: undefined, children });
  return render(<Scenes state={state} descriptors={descriptors} />);
}

function Tabs({ children, tabBar }: { children: ReactNode; tabBar(props: object): ReactNode }): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, { id: undefined, children });
  // The Tab key would never get past an endless list. So the bar comes first in the page, and is drawn last.
  return render(
    <View style={styles.upwards}>
      {tabBar({ state, navigation })}
      <Scenes state={state} descriptors={descriptors} />
    </View>,
  );
}

export const createStack = createNavigatorFactory(Stack);
export const createTabs = createNavigatorFactory(Tabs);

const styles = StyleSheet.create({
  open: { flex: 1 },
  hidden: { display: 'none' },
  upwards: { flex: 1, flexDirection: 'column-reverse' },
});
