import { Component, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { usePalette } from "@/hooks/use-palette";

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function RenderErrorNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration="woods"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** Needs no provider, so it can wrap the whole app. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RenderErrorNotice onRetry={() => this.setState({ hasError: false })} />
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
