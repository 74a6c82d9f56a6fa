import { useState, type ReactNode } from "react";
import { KeyboardStickyView } from "@/lib/keyboard-views";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../ActionButton";
import { Footer } from "../Footer";
import { NavigationBar } from "../NavigationBar";
import { PromptDialog } from "../PromptDialog";
import { ModalScreen } from "../Screen";
import { InputRegistryContext } from "./form-contexts";
import { KeyboardScrollBody } from "./KeyboardScrollBody";
import type { FormControls } from "./use-record-form";

interface FormScreenProps {
  title: string;
  trailing?: ReactNode;
  controls: FormControls;
  children: ReactNode;
}

export function FormScreen({
  title,
  trailing,
  controls: { inputs, exitGuard, submitForm },
  children,
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ModalScreen>
      <NavigationBar isModal title={title} trailing={trailing} />
      <KeyboardScrollBody footerHeight={footerHeight}>
        <InputRegistryContext value={inputs}>{children}</InputRegistryContext>
      </KeyboardScrollBody>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ActionButton label="Save" onPress={submitForm} />
        </Footer>
      </KeyboardStickyView>
      {exitGuard.isPrompting && (
        <PromptDialog
          title="Discard your changes?"
          message="What you have entered here has not been saved."
          actions={[
            {
              label: "Discard",
              variant: "destructive",
              onPress: exitGuard.confirmExit,
            },
          ]}
          cancelLabel="Keep editing"
          onCancel={exitGuard.cancelExit}
        />
      )}
    </ModalScreen>
  );
}
