import type { ComponentType } from 'react'

export interface HtmlViewProps {
  /** A whole, sanitised page. The view fills its parent, scrolls itself, and applies the system's text size. */
  html: string
  label: string
  backgroundColor: string
  /** A tapped web link. Links within the page scroll to their place instead. */
  onOpenLink(url: string): void
}

export interface DateRequest {
  mode: 'date' | 'time'
  label: string
  value: Date
}

export interface DateControlProps extends DateRequest {
  onChange(value: Date): void
}

/** Either the system has a whole dialog, or it has a control that the app puts in its own. */
export type DatePickerPort =
  { open(request: DateRequest): Promise<Date | undefined> } | { Control: ComponentType<DateControlProps> }
