import type { ReactNode } from "react";
import type { IconComponent } from "../ui/Icon";
import { RowContent } from "../ui/Row";
import { Select, type SelectOption } from "../ui/Select";

type Props<Value extends string> = {
  icon: IconComponent;
  label: string;
  value: Value;
  options: SelectOption<Value>[];
  onChange: (value: Value) => void;
};

export function SelectRow<Value extends string>({ icon, ...choice }: Props<Value>): ReactNode {
  const selectedOption = choice.options.find((option) => option.value === choice.value);

  return (
    <Select {...choice}>
      <RowContent icon={icon} label={choice.label} value={selectedOption?.label} />
    </Select>
  );
}
