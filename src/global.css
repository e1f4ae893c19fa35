@import 'tailwindcss';
@import 'uniwind';

@theme {
  --text-xs: 13px;
  --text-xs--line-height: 1.4;
  --text-sm: 15px;
  --text-sm--line-height: 1.45;
  --text-base: 16px;
  --text-base--line-height: 1.4;
  --text-lg: 17px;
  --text-lg--line-height: 1.35;
  --text-xl: 20px;
  --text-xl--line-height: 1.3;
  --text-2xl: 24px;
  --text-2xl--line-height: 1.3;
  --text-3xl: 30px;
  --text-3xl--line-height: 1.25;

  --radius-field: 14px;
  --radius-button: 16px;
  --radius-card: 20px;
  --radius-sheet: 28px;

  --shadow-soft: 0 2px 10px #0000000d;
  --shadow-floating: 0 8px 24px #00000024;
  --shadow-glow: 0 6px 22px #84cc1666;
  --shadow-alert: 0 6px 16px #dc26264d;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f9fafb;
      --color-card: #ffffff;
      --color-border: #e8eaed;
      --color-fill: #f1f3f4;
      --color-translucent: #1b1b1b0f;
      --color-track: #d5d8dc;
      --color-foreground: #1b1b1b;
      --color-muted: #62666b;
      --color-accent: #a3e635;
      --color-accent-strong: #84cc16;
      --color-on-accent: #1b1b1b;
      --color-accent-text: #3f6212;
      --color-accent-tint: #f0fbdd;
      --color-success: #047857;
      --color-warning: #b45309;
      --color-warning-fill: #fbbf24;
      --color-warning-tint: #fef6e4;
      --color-error: #b91c1c;
      --color-error-tint: #fdecec;
      --color-emergency: #dc2626;
      --color-on-emergency: #ffffff;
    }

    @variant dark {
      --color-background: #09090b;
      --color-card: #171918;
      --color-border: #292c2a;
      --color-fill: #252826;
      --color-translucent: #ffffff14;
      --color-track: #444945;
      --color-foreground: #ffffff;
      --color-muted: #a8aca8;
      --color-accent: #a3e635;
      --color-accent-strong: #a3e635;
      --color-on-accent: #1b1b1b;
      --color-accent-text: #a3e635;
      --color-accent-tint: #202a14;
      --color-success: #34d399;
      --color-warning: #fbbf24;
      --color-warning-fill: #fbbf24;
      --color-warning-tint: #2e2410;
      --color-error: #f87171;
      --color-error-tint: #321717;
      --color-emergency: #dc2626;
      --color-on-emergency: #ffffff;
    }
  }
}
