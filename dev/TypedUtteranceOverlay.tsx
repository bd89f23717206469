import Constants from "expo-constants";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextField } from "../src/ui/TextField";
import { spacing } from "../src/ui/theme";
import { TYPED_UTTERANCE_LABEL } from "./constants";
import { useTypedUtterance } from "./typedSpeechInput";

/** Wraps the app, and shows a text field over it whenever Audio mode listens through `typedSpeechInput`. */
export function TypedUtteranceOverlay({ children }: { children?: ReactNode }): ReactNode {
  const submitText = useTypedUtterance((typedUtterance) => typedUtterance.submitText);

  return (
    <View style={styles.app}>
      {children}
      {submitText && <UtteranceField onSubmit={submitText} />}
    </View>
  );
}

function UtteranceField({ onSubmit }: { onSubmit: (text: string) => void }): ReactNode {
  const [text, setText] = useState("");

  return (
    <View style={styles.field}>
      <TextField
        autoFocus
        label={TYPED_UTTERANCE_LABEL}
        isLabelVisible={false}
        placeholder={TYPED_UTTERANCE_LABEL}
        icon={KeyboardIcon}
        enterKeyHint="send"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  field: { position: "absolute", top: Constants.statusBarHeight + 80, left: spacing.lg, right: spacing.lg },
});
