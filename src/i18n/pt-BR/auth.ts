export const auth = {
  email: 'E-mail',
  invalidEmail: 'Digite um e-mail como nome@exemplo.com.',
  password: 'Senha',
  newPassword: 'Nova senha',
  passwordHint: 'Pelo menos 8 caracteres.',
  displayName: 'Seu nome',
  inviteCode: 'Código de convite',
  signIn: {
    tagline: 'Fila, agenda e caixa do seu negócio.',
    submit: 'Entrar',
    forgotPassword: 'Esqueci minha senha',
    noAccount: 'Primeira vez ou recebeu um convite?',
    sessionExpired: 'Sua sessão terminou. Entre de novo: nada foi perdido.',
  },
  signUp: {
    title: 'Criar conta',
    subtitle: 'Teste tudo por 14 dias, grátis.',
    inviteHint: 'Só para quem vai atender no negócio de outra pessoa.',
  },
  reset: {
    title: 'Redefinir senha',
    subtitle: 'Você recebe um código por e-mail.',
    sendCode: 'Enviar código',
    codeSent: 'Se {{email}} tiver uma conta, o código chega em instantes e vale por 15 minutos.',
    code: 'Código recebido',
    submit: 'Salvar nova senha',
    resendCode: 'Enviar outro código',
    codeResent: 'Confira o seu e-mail',
    resendLimit: 'Enviamos no máximo um código por minuto.',
    done: 'Senha alterada',
  },
  invite: {
    title: 'Entre em uma equipe',
    subtitle:
      '{{email}} não faz parte de nenhum negócio. Peça um código de convite ao responsável.',
    submit: 'Entrar na equipe',
  },
};
