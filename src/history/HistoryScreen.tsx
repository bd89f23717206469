import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { TextField } from "../ui/TextField";
import { spacing } from "../ui/theme";
import { SessionActions } from "./SessionActions";
import { SessionList } from "./SessionList";
import { refreshSessions } from "./sessionQueries";
import type { Session } from "./types";

const SEARCH_DEBOUNCE_MS = 250;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const [selectedSession, setSelectedSession] = useState<Session | null>(null);

  // Another device or a background task can have changed a session since the last sync.
  useEffect(() => void refreshSessions(), []);

  return (
    <Screen header={<ScreenHeader title={t("home.history")} />}>
      <View style={styles.search}>
        <TextField
          label={t("history.search")}
          isLabelVisible={false}
          placeholder={t("history.search")}
          icon={MagnifyingGlassIcon}
          iconWeight="bold"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <SessionList search={search} onOpenActions={setSelectedSession} />
      {selectedSession && <SessionActions session={selectedSession} onClose={() => setSelectedSession(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
