header,
.columns {
    max-width: 1480px;
    margin: auto;
    padding: 0 20px;
}
header {
    display: flex;
    align-items: center;
    gap: 16px;
    padding-top: 32px;
}
h2 {
    margin-right: auto;
    font-size: 18px;
}
h3 {
    font-size: 15px;
}
h2,
h3,
.message {
    overflow-wrap: anywhere;
}
summary {
    cursor: pointer;
}
.columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    column-gap: 28px;
    padding-bottom: 48px;
}
@media (min-width: 1000px) {
    .columns {
        grid-template-columns: minmax(0, 1fr) 340px;
    }
}
.group-header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    margin: 28px 0 12px;
}
.group-header button {
    font-size: 13px;
}
.card {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--card);
}
.devices {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
    gap: 12px;
}
.devices:has(details[open]) {
    align-items: start;
}
.device {
    display: flex;
    flex-direction: column;
    gap: 10px;
    padding-bottom: 4px;
}
.device .secondary,
.message .secondary {
    font-size: 12px;
}
.device.unpowered {
    border-style: dashed;
    background: none;
}
.device details {
    margin-top: auto;
}
.device summary {
    padding: 12px 0;
    color: var(--action-text);
    font-weight: 600;
}
.device label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 6px;
    color: var(--secondary-text);
}
.device label > * {
    width: 124px;
    padding: 0 10px;
    color: var(--text);
}
.device input {
    width: 124px;
}
.warnings {
    color: var(--warning);
    font-size: 12px;
    font-weight: 600;
}
.warnings:empty {
    display: none;
}
.device:has(.warnings:not(:empty)) {
    border-color: var(--warning);
}
.fault-buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 10px 0 12px;
}
.fault-buttons button,
.state-switch button {
    flex: 1;
    padding: 0 8px;
    white-space: nowrap;
}
.state-switch {
    display: flex;
    border-radius: 22px;
    background: var(--fill);
}
.state-switch button {
    border-color: transparent;
    background: none;
    color: var(--secondary-text);
}
.state-switch [aria-pressed='true'] {
    border-color: color-mix(in srgb, currentcolor 30%, transparent);
    background: color-mix(in srgb, currentcolor 12%, var(--card));
    color: var(--state-colour, var(--text));
}
[value='armed'],
[value='closed'],
[value='dry'],
[data-result='opened'] {
    --state-colour: var(--secure);
}
[value='disarmed'],
[value='open'],
[value='wet'],
[data-result='rejected'] {
    --state-colour: var(--alarm);
}
[value='on'] {
    --state-colour: var(--action-text);
}
.keypad-result[data-result] {
    margin-top: 8px;
    color: var(--state-colour, var(--warning));
    font-size: 12px;
    font-weight: 600;
}
.message {
    margin-bottom: 12px;
}
.message summary {
    display: block;
}
.message iframe {
    width: 100%;
    height: 520px;
    margin-top: 12px;
    border: 0;
    border-radius: 14px;
    background: white;
    color-scheme: light;
}
.message pre {
    margin-top: 12px;
    font: inherit;
    white-space: pre-wrap;
}
.toasts {
    position: fixed;
    inset: auto 20px 20px;
    display: grid;
    justify-items: center;
    gap: 8px;
    pointer-events: none;
}
.toasts .card {
    border-color: var(--warning);
}
