<!doctype html>
<html lang="pt-BR">
  <head>
    <title>Chamaê</title>
    <script type="module" src="/src/pages/book/main.tsx"></script>
  </head>
  <body></body>
</html>
