import { router } from "expo-router";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTotalUnreadCount } from "../rooms/useRooms";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Logo } from "../ui/Logo";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";
import { MIN_TARGET_SIZE, spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { HomeTile } from "./HomeTile";

const TILES = [
  { feature: "conversation", icon: ChatsCircleIcon, tone: "primary" },
  { feature: "voice", icon: MicrophoneIcon, tone: "secondary" },
  { feature: "photo", icon: CameraIcon, tone: "secondarySoft" },
  { feature: "rooms", icon: UsersThreeIcon, tone: "primarySoft" },
  { feature: "listen", icon: HeadphonesIcon, tone: "primarySoft" },
  { feature: "settings", icon: GearSixIcon, tone: "neutral" },
] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const unreadCount = useTotalUnreadCount();
  const unreadProps = unreadCount > 0 && { unreadCount, description: t("rooms.newMessages", { count: unreadCount }) };

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        <View style={styles.tiles}>
          {TILES.map(({ feature, icon, tone }) => (
            <HomeTile
              key={feature}
              title={t(`home.${feature}.title`)}
              description={t(`home.${feature}.description`)}
              href={`/${feature}`}
              icon={icon}
              tone={tone}
              isFullWidth={isNarrowLayout}
              {...(feature === "rooms" && unreadProps)}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const HistoryButton = useIsNarrowLayout() ? IconButton : Button;

  return (
    <View style={styles.header}>
      <Logo size={40} />
      <Text role="heading" variant="title" language="en" style={styles.appName}>
        Tolka
      </Text>
      <HistoryButton
        label={t("home.history")}
        icon={ClockCounterClockwiseIcon}
        iconWeight="bold"
        tone="neutral"
        style={styles.historyButton}
        onPress={() => router.navigate("/history")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  appName: { flexGrow: 1 },
  historyButton: { minHeight: MIN_TARGET_SIZE },
  tiles: { flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: spacing.md },
});
