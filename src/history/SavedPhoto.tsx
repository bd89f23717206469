import { useQuery } from "@tanstack/react-query";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PhotoScan } from "../photo/scans";
import { ScanViewer } from "../photo/ScanViewer";
import { getServices } from "../services/services";
import { IconButton } from "../ui/IconButton";
import { ListSkeleton } from "../ui/ListSkeleton";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme";
import { getImagePath } from "./offlineSessions";

/** Shows one page at a time. */
export function SavedPhoto({ scans }: { scans: PhotoScan[] }): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const scan = scans[pageIndex];

  return (
    <>
      {scans.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            label={t("history.previousPage")}
            icon={CaretLeftIcon}
            iconWeight="bold"
            hasSurface={false}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text weight="semibold">{t("history.pagePosition", { position: pageIndex + 1, total: scans.length })}</Text>
          <IconButton
            label={t("history.nextPage")}
            icon={CaretRightIcon}
            iconWeight="bold"
            hasSurface={false}
            disabled={pageIndex === scans.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
      {scan && <SavedPage key={scan.id} scan={scan} />}
    </>
  );
}

function SavedPage({ scan }: { scan: PhotoScan }): ReactNode {
  const path = getImagePath(scan);
  const { data: imageUri } = useQuery({ queryKey: ["fileUri", path], queryFn: () => getServices().files.getUri(path) });

  return imageUri ? <ScanViewer scan={scan} imageUri={imageUri} /> : <ListSkeleton />;
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md },
});
