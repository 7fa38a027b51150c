/** Days are written as 2027-03-31. */
export interface DayInputProps {
  label: string;
  value: string;
  earliest: string;
  onChange: (day: string) => void;
}
