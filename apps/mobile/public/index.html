<!DOCTYPE html>
<html lang="ko">
  <head>
    <meta charset="utf-8">
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    >
    <meta name="referrer" content="no-referrer">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#14171C" media="(prefers-color-scheme: dark)">
    <link rel="icon" href="/app/icons/icon.svg" type="image/svg+xml">
    <link rel="apple-touch-icon" href="/app/icons/icon-192.png">
    <link rel="manifest" href="/app/manifest.webmanifest">
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ffffff;
        word-break: keep-all;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #1d5bd6;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #14171c;
        }
        :focus-visible {
          outline-color: #86aeff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>이 앱을 쓰려면 JavaScript를 켜 주세요. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
