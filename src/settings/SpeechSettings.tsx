import { useMutation, useQuery } from "@tanstack/react-query";
import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import { PlayCircleIcon } from "phosphor-react-native/src/icons/PlayCircle";
import { UserSoundIcon } from "phosphor-react-native/src/icons/UserSound";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../api/account";
import { updateProfile, updateProfileInBackground } from "../api/profile";
import type { LangCode } from "../api/types";
import { useSpeech } from "../audio/useSpeech";
import { listVoices } from "../audio/voices";
import { NATIVE_LANGUAGE_OPTIONS } from "../translation/languageOptions";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import type { SelectOption } from "../ui/Select";
import { showErrorToast } from "../ui/toast";
import { SelectRow } from "./SelectRow";
import { SpeechRateRow } from "./SpeechRateRow";

const DEFAULT_VOICE_ID = "";

export function SpeechSettings(): ReactNode {
  const { t } = useTranslation();
  const { homeLanguage, voiceId } = useProfile();
  const voiceOptions = useVoiceOptions(homeLanguage);
  const { startSpeaking } = useSpeech();
  // Rooms are translated into the language that the server knows, so this change cannot be made offline.
  const languageChange = useMutation({ mutationFn: updateProfile, onError: showErrorToast });
  // The profile's voice can belong to another device.
  const isVoiceInstalled = voiceOptions.some((option) => option.value === voiceId);

  function speakPreview(): void {
    void startSpeaking({ text: t("settings.previewText"), language: homeLanguage });
  }

  function changeVoice(nextVoiceId: string): void {
    updateProfileInBackground({ voiceId: nextVoiceId });
    speakPreview();
  }

  return (
    <RowGroup title={t("settings.languageAndSpeech")}>
      <SelectRow
        icon={GlobeHemisphereWestIcon}
        label={t("settings.homeLanguage")}
        value={homeLanguage}
        options={NATIVE_LANGUAGE_OPTIONS}
        onChange={(language) => languageChange.mutate({ homeLanguage: language })}
      />
      <SelectRow
        icon={UserSoundIcon}
        label={t("settings.voice")}
        value={isVoiceInstalled ? voiceId : DEFAULT_VOICE_ID}
        options={voiceOptions}
        onChange={changeVoice}
      />
      <SpeechRateRow />
      <Row
        icon={PlayCircleIcon}
        label={t("settings.preview")}
        color="primaryText"
        trailing={null}
        onPress={speakPreview}
      />
    </RowGroup>
  );
}

function useVoiceOptions(language: LangCode): SelectOption<string>[] {
  const { t } = useTranslation();
  const { data: voices = [] } = useQuery({ queryKey: ["voices", language], queryFn: () => listVoices(language) });

  // Android names a voice by its identifier, such as "nl-nl-x-tfb-local".
  const options = voices.map(({ identifier, name }, index) => ({
    value: identifier,
    label: name === identifier ? t("settings.numberedVoice", { number: index + 1 }) : name,
  }));
  return [{ value: DEFAULT_VOICE_ID, label: t("settings.defaultVoice") }, ...options];
}
