import { defineEntries } from './entries.js';

const TRAINING = defineEntries({
  gym: ['Gym', 'gymnasium', 'workout'],
  'personal-training': ['Personal training', 'personal trainer', 'fitness trainer'],
  'strength-training': ['Strength training', 'weight training', 'bodybuilding', 'powerlifting'],
  'functional-training': ['Functional training', 'crossfit', 'hiit', 'bootcamp'],
  'weight-loss': ['Weight loss', 'fat loss'],
  calisthenics: ['Calisthenics'],
  running: ['Running', 'marathon'],
});

const YOGA = defineEntries({
  yoga: ['Yoga', 'hatha yoga', 'yogasana', 'योग'],
  'power-yoga': ['Power yoga', 'ashtanga', 'vinyasa'],
  'prenatal-yoga': ['Prenatal yoga', 'pregnancy yoga'],
  meditation: ['Meditation', 'pranayama', 'mindfulness'],
  pilates: ['Pilates'],
});

const CARDIO = defineEntries({
  zumba: ['Zumba'],
  aerobics: ['Aerobics', 'step aerobics'],
  'dance-fitness': ['Dance fitness', 'dance workout'],
  'indoor-cycling': ['Indoor cycling', 'spinning'],
});

const MARTIAL_ARTS = defineEntries({
  karate: ['Karate'],
  taekwondo: ['Taekwondo', 'tae kwon do', 'tkd'],
  boxing: ['Boxing'],
  kickboxing: ['Kickboxing', 'kick boxing', 'muay thai'],
  'self-defence': ['Self-defence', 'self defense', 'krav maga'],
  judo: ['Judo'],
  'kung-fu': ['Kung fu', 'kungfu', 'wushu'],
  kalaripayattu: ['Kalaripayattu', 'kalari'],
  mma: ['MMA', 'mixed martial arts', 'jiu jitsu'],
});

export const FITNESS_GROUPS = [
  { key: 'training', label: 'Gyms and trainers', subcategories: TRAINING },
  { key: 'yoga', label: 'Yoga and wellbeing', subcategories: YOGA },
  { key: 'cardio', label: 'Cardio', subcategories: CARDIO },
  { key: 'martial-arts', label: 'Martial arts', subcategories: MARTIAL_ARTS },
];
