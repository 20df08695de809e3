/* Makes the browser preview resemble a phone: safe-area insets, the bottom tab bar, dialogs and pickers. */

body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

[role='tablist'][aria-label='Main'] {
  top: auto;
  bottom: 22px;
  width: calc(100vw - 32px);
  max-width: none;
  height: 62px;
  padding: 4px;
  border-radius: 31px;
  box-shadow: 0 0 0 1px rgb(128 128 128 / 18%), 0 8px 24px rgb(0 0 0 / 12%);
}

[role='tablist'][aria-label='Main'] > [role='tab'] {
  flex: 1;
  padding: 0;
  border-radius: 27px;
}

[role='tablist'][aria-label='Main'] > [role='tab'] > span {
  font-size: 11px;
}

[role='tablist'][aria-label='Main'] > [role='tab'] > span::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  margin: 0 auto 2px;
  background: currentcolor;
  mask: var(--icon) center / contain no-repeat;
}

[role='tab']:nth-child(1) {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 3c2 4 6.5 7 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10 10 7 12 3z'/%3E%3C/svg%3E");
}

[role='tab']:nth-child(2) {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M4 4v16h16M9 16v-4M13.5 16V7M18 16v-6'/%3E%3C/svg%3E");
}

[role='tab']:nth-child(3) {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 20C6 15.5 3 12.5 3 9a4.5 4.5 0 0 1 9-1a4.5 4.5 0 0 1 9 1c0 3.5-3 6.5-9 11z'/%3E%3C/svg%3E");
}

[role='tab']:nth-child(4) {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8.5 3v4M15.5 3v4'/%3E%3C/svg%3E");
}

[role='tab']:nth-child(5) {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 3a9 9 0 0 1 0 18a9 9 0 0 1 0-18zM12 7.5a3 3 0 0 1 0 6a3 3 0 0 1 0-6zM6.5 19a6.5 6.5 0 0 1 11 0'/%3E%3C/svg%3E");
}

/* A short phone has a status bar and no home indicator. */
@media (height < 700px) {
  body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }

  [role='tablist'][aria-label='Main'] {
    bottom: 0;
    width: 100vw;
    height: 54px;
    border-radius: 0;
  }
}

.picker {
  position: relative;
  display: flex;
}

.picker > input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}

dialog {
  box-sizing: border-box;
  width: 288px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  font: 14px/20px Inter_400Regular, sans-serif;
  white-space: pre-line;
}

dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

dialog h2 {
  margin: 0;
  font: 17px/22px Inter_600SemiBold, sans-serif;
}

dialog form {
  display: flex;
  gap: 8px;
}

dialog button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: rgb(128 128 128 / 18%);
  font: 15px Inter_500Medium, sans-serif;
}

dialog button.destructive {
  color: light-dark(#dc2626, #f87171);
}

/* The browser's switch has a thin track. This gives it the shape of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
  background: rgb(128 128 128 / 28%) !important;
}

div:has(> input[role='switch']:checked) > div:first-child {
  background: #34c759 !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
