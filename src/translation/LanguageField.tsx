import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { LangCode } from "../api/types";
import { NATIVE_LANGUAGE_NAMES } from "../i18n/languages";
import { Icon } from "../ui/Icon";
import { Select } from "../ui/Select";
import { Text } from "../ui/Text";
import { getFieldSurface } from "../ui/TextField";
import { spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";
import { NATIVE_LANGUAGE_OPTIONS } from "./languageOptions";

type Props = { label: string; value: LangCode; onChange: (language: LangCode) => void };

export function LanguageField({ label, value, onChange }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Text aria-hidden weight="semibold">
        {label}
      </Text>
      <Select label={label} value={value} options={NATIVE_LANGUAGE_OPTIONS} onChange={onChange}>
        <View style={styles.field}>
          <Icon icon={GlobeHemisphereWestIcon} />
          <Text language={value} style={styles.value}>
            {NATIVE_LANGUAGE_NAMES[value]}
          </Text>
          <Icon icon={CaretDownIcon} weight="bold" size={18} />
        </View>
      </Select>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  field: getFieldSurface(colors),
  value: { flex: 1 },
}));
