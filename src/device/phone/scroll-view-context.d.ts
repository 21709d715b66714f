import type { Context as ReactContext } from 'react';

// In React Native's Flow types, and missing from its TypeScript ones.
declare module 'react-native' {
  namespace ScrollView {
    const Context: ReactContext<{ horizontal: boolean } | null>;
  }
}
