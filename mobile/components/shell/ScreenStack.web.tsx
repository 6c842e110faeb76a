import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';

function Screens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Box key={key} className={index === state.index ? 'absolute inset-0' : 'hidden'}>
          {descriptors[key]!.render()}
        </Box>
      ))}
    </NavigationContent>
  );
}

/** A browser has no transitions or headers to draw, so the stack is only its screens. */
export function ScreenStack(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}
