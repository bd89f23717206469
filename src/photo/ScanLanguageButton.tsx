import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SourceLanguageSheet } from "../translation/SourceLanguageSheet";
import { Button } from "../ui/Button";
import type { ScanJob } from "./scanJob";
import type { PhotoScan } from "./scans";

/** Lets the user correct the photo's language, and asks for it at once when detection was not confident. */
export function ScanLanguageButton({ job, scan }: { job: ScanJob; scan: PhotoScan }): ReactNode {
  const { t } = useTranslation();
  const isUncertain = scan.status === "language_uncertain";
  const [isSheetOpen, setIsSheetOpen] = useState(isUncertain);

  return (
    <>
      <Button
        label={t("photo.chooseLanguage")}
        icon={TranslateIcon}
        iconWeight="bold"
        tone={isUncertain ? "primary" : "neutral"}
        variant={isUncertain ? "regular" : "compact"}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SourceLanguageSheet
          text={scan.blocks[0]?.text ?? ""}
          candidates={isUncertain ? scan.candidateLangs : []}
          onSelect={(language) => job.chooseLanguage(scan.id, language)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
