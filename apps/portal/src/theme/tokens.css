:root {
  --color-background: #f4f3f6;
  --color-surface: #ffffff;
  --color-surface-muted: #f0eef2;
  --color-divider: #e4e0e6;
  --color-border: #89808b;
  --color-text-primary: #211a20;
  --color-text-secondary: #5c535e;
  --color-on-accent: #ffffff;
  --color-gradient-start: #fac0b0;
  --color-gradient-middle: #fadde0;
  --color-overlay: rgb(33 16 26 / 50%);

  /* Each tone has a contrast of at least 4.5 on its muted background. */
  --color-accent: #8e1f52;
  --color-accent-muted: #f9e7ef;
  --color-food: #1f6f3e;
  --color-food-muted: #e3f4e8;
  --color-activity: #a3450a;
  --color-activity-muted: #fdecdd;
  --color-water: #0f62a6;
  --color-water-muted: #e1f0fc;
  --color-sleep: #5b45b5;
  --color-sleep-muted: #ede9fc;
  --color-warning: #7a5000;
  --color-warning-muted: #fff1cf;
  --color-danger: #b3261e;
  --color-danger-muted: #fdeae8;
  --color-neutral: var(--color-text-secondary);
  --color-neutral-muted: var(--color-surface-muted);

  --radius-cell: 0.75rem;
  --radius-tile: 0.875rem;
  --radius-input: 1rem;
  --radius-card: 1.625rem;
  --radius-pill: 999px;

  --shadow-card: 0 6px 20px rgb(43 8 23 / 7%);
  --shadow-floating: 0 8px 24px rgb(43 8 23 / 14%);

  --control-height: 2.75rem;
  --page-margin: 1.5rem;
  --divider: 1px solid var(--color-divider);
  --focus-ring: 2px solid var(--color-accent);
}
