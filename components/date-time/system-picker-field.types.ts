/** Times are epoch milliseconds, shown in the device's zone. */
export interface SystemPickerFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: number | null;
  minimumTime?: number;
  maximumTime?: number;
  onChange(time: number): void;
}
