import { useMutation } from "@tanstack/react-query";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { RenameSheet } from "../ui/RenameSheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Sheet } from "../ui/Sheet";
import { shareText } from "../ui/textSharing";
import { showErrorToast, showToast } from "../ui/toast";
import { formatSessionText } from "./sessionContent";
import { getSessionTitle } from "./sessionLabels";
import { deleteSession, loadSessionDetail, renameSession } from "./sessionQueries";
import type { Session } from "./types";

const MAX_TITLE_LENGTH = 60;

type Props = { session: Session; onClose: () => void; onDeleted?: () => void };

/** The sheet that shares, renames or deletes a session. */
export function SessionActions({ session, onClose, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const deletion = useMutation({ mutationFn: deleteSession });
  const title = getSessionTitle(session);

  function shareSession(): void {
    onClose();
    loadSessionDetail(session.id).then((detail) => shareText(formatSessionText(detail)), showErrorToast);
  }

  function handleDeleted(): void {
    onClose();
    showToast(t("history.deleted"));
    onDeleted?.();
  }

  switch (step) {
    case "menu":
      return (
        <Sheet title={title} onClose={onClose}>
          <RowGroup>
            <Row icon={ExportIcon} label={t("history.shareAsText")} trailing={null} onPress={shareSession} />
            <Row icon={PencilSimpleIcon} label={t("history.rename")} onPress={() => setStep("rename")} />
            <Row
              icon={TrashIcon}
              label={t("history.delete")}
              color="error"
              trailing={null}
              onPress={() => setStep("delete")}
            />
          </RowGroup>
        </Sheet>
      );
    case "rename":
      return (
        <RenameSheet
          title={t("history.rename")}
          currentName={title}
          maxLength={MAX_TITLE_LENGTH}
          saveName={(name) => renameSession(session.id, name)}
          onClose={onClose}
        />
      );
    case "delete":
      return (
        <ConfirmSheet
          icon={TrashIcon}
          title={t("history.deleteTitle")}
          consequence={t("history.deleteConsequence", { title })}
          confirmLabel={t("history.delete")}
          isWorking={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(session.id, { onSuccess: handleDeleted })}
          onClose={onClose}
        />
      );
  }
}
