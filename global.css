@import 'tailwindcss' source(none);
@import 'uniwind';

@source './app';
@source './src';

@theme {
  --radius-lg: 10px;
  --radius-xl: 12px;
  --radius-2xl: 20px;

  --text-lg: 17px;
  --text-lg--line-height: 25px;
  --text-3xl: 28px;
  --text-3xl--line-height: 36px;
  --text-5xl: 52px;
  --text-5xl--line-height: 60px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f5f6f3;
      --color-card: #ffffff;
      --color-foreground: #141712;
      --color-muted-foreground: #586152;
      --color-muted: #e9ece5;
      --color-border: #d9ded3;
      --color-primary: #44583a;
      --color-primary-foreground: #f5f8f2;
      --color-primary-subtle: #e2eadb;
      --color-warning: #83540b;
      --color-warning-subtle: #fbf0da;
      --color-destructive: #b42318;
      --color-destructive-subtle: #fce9e6;
    }

    @variant dark {
      --color-background: #0c0f0b;
      --color-card: #161a14;
      --color-foreground: #ecefe9;
      --color-muted-foreground: #a5b19e;
      --color-muted: #232920;
      --color-border: #2c3428;
      --color-primary: #a3bc94;
      --color-primary-foreground: #0c0f0b;
      --color-primary-subtle: #232f1d;
      --color-warning: #f2b84b;
      --color-warning-subtle: #2d2410;
      --color-destructive: #f8857d;
      --color-destructive-subtle: #341715;
    }
  }
}
