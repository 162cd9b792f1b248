<!doctype html>
<html lang="pt-BR">
  <head>
    <title>Chamaê</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script type="module" src="/src/pages/ticket/main.tsx"></script>
  </head>
  <body></body>
</html>
