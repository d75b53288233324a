import {DateTime, Info} from 'luxon';
import {useState, type SyntheticEvent} from 'react';
import {createPortal} from 'react-dom';
import type {DatePickerProps} from '../../../src/shared/platform';
import {readBrowserRegionalSettings} from './browserRegionalSettings';

function MonthGrid({value, onChange}: {value: string; onChange: (value: string) => void}) {
  const {firstWeekday, languageTag} = readBrowserRegionalSettings();
  const date = DateTime.fromISO(value, {zone: 'utc', locale: languageTag});
  if (!date.isValid) return null;
  const weekdayNames = Info.weekdays('narrow', {locale: languageTag});
  const firstColumn = ((date.startOf('month').weekday - firstWeekday + 7) % 7) + 1;

  return (
    <>
      <div className="month-header">
        <button
          type="button"
          aria-label="Previous month"
          onClick={() => onChange(date.minus({months: 1}).toISODate())}
        >
          ‹
        </button>
        {date.toLocaleString({month: 'long', year: 'numeric'})}
        <button
          type="button"
          aria-label="Next month"
          onClick={() => onChange(date.plus({months: 1}).toISODate())}
        >
          ›
        </button>
      </div>
      <div className="month-grid">
        {weekdayNames.map((_, column) => (
          <small key={column}>{weekdayNames[(column + firstWeekday + 6) % 7]}</small>
        ))}
        {Array.from({length: date.daysInMonth}, (_, index) => index + 1).map(day => (
          <button
            key={day}
            type="button"
            aria-pressed={day === date.day}
            style={day === 1 ? {gridColumn: firstColumn} : undefined}
            onClick={() => onChange(date.set({day}).toISODate())}
          >
            {day}
          </button>
        ))}
      </div>
    </>
  );
}

const showDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** React events bubble through a portal, and would press the control that opened the picker. */
const stopPropagation = (event: SyntheticEvent) => event.stopPropagation();

export function BrowserDatePicker({mode, value, onConfirm, onDismiss}: DatePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  const title = `Select ${mode}`;

  return createPortal(
    <dialog
      ref={showDialog}
      className="date-picker"
      aria-label={title}
      onCancel={onDismiss}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
    >
      <form method="dialog" onSubmit={() => onConfirm(selectedValue)}>
        <label>
          {title}
          <input
            type={mode}
            value={selectedValue}
            max={mode === 'date' ? '9999-12-31' : undefined}
            required
            onChange={event => setSelectedValue(event.target.value)}
          />
        </label>
        {mode === 'date' && <MonthGrid value={selectedValue} onChange={setSelectedValue} />}
        <footer>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
