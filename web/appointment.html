<!doctype html>
<html lang="pt-BR">
  <head>
    <title>Chamaê</title>
    <script type="module" src="/src/pages/appointment/main.tsx"></script>
  </head>
  <body></body>
</html>
