:root {
    color-scheme: dark;
    --screen: #09091a;
    --card: #13132a;
    --border: rgb(255 255 255 / 8%);
    --fill: rgb(255 255 255 / 7%);
    --text: #ededf5;
    --secondary-text: rgb(237 237 245 / 64%);
    --muted: #9199ba;
    --action: #8947ca;
    --action-text: #c9a8f0;
    --secure: #26d07c;
    --alarm: #ff6b68;
    --warning: #ffb547;
}
* {
    box-sizing: border-box;
    margin: 0;
}
[hidden] {
    display: none !important;
}
body {
    min-height: 100vh;
    background: radial-gradient(
            max(375px, 50vw) 195px at 50% 18px,
            #7b2fbe5e,
            #7b2fbe30 50%,
            transparent
        )
        no-repeat var(--screen);
    color: var(--text);
    font:
        14px/1.45 Sora,
        system-ui,
        sans-serif;
}
h1 {
    font-size: 26px;
    line-height: 1.25;
    letter-spacing: -0.8px;
}
a {
    color: var(--action-text);
}
button,
input,
select {
    min-height: 44px;
    padding: 0 14px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--fill);
    color: inherit;
    font: inherit;
}
input {
    min-width: 0;
}
input::placeholder {
    color: var(--muted);
}
option {
    background: var(--card);
}
button {
    border-radius: 22px;
    font-weight: 600;
    cursor: pointer;
}
button:hover {
    border-color: var(--action);
}
button:active {
    transform: scale(0.96);
}
button:disabled {
    opacity: 0.5;
    pointer-events: none;
}
button.primary {
    padding: 0 20px;
    border: 0;
    background: linear-gradient(90deg, #602fbe, var(--action));
    color: white;
}
:focus-visible {
    outline: 2px solid var(--action-text);
    outline-offset: 2px;
}
.secondary {
    color: var(--secondary-text);
}
.error {
    color: var(--alarm);
}
.section-label {
    color: var(--muted);
    font-size: 12px;
    font-weight: 600;
    letter-spacing: 1.4px;
    text-transform: uppercase;
}
.field-row {
    display: flex;
    gap: 8px;
}
.field-row input {
    flex: 1;
}
