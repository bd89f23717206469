/** React Native's FormData streams a file from its URI. The DOM types lack this overload. */
interface FormData {
  append(fieldName: string, file: { uri: string; name: string; type: string }): void;
}
