const splitWords = (text) => text.trim().split(/\s+/);

export const FEMALE_NAMES = splitWords(`
  Aditi Aisha Anika Bhavna Deepa Diya Fatima Gauri Harini Ishita Jyoti Kavya Lakshmi Mary Myra
  Nandini Neha Pooja Priya Radhika Riya Saanvi Shreya Simran Sneha Tara Uma Vidya Zoya`);

export const MALE_NAMES = splitWords(`
  Aarav Abhay Aditya Arjun Dev Dhruv Faizan Girish Harpreet Imran Ishaan Joseph Kabir Karthik Manoj
  Naveen Nikhil Pranav Rahul Rohan Sameer Sanjay Suresh Tejas Varun Vihaan Vivek Yash`);

export const FAMILY_NAMES = splitWords(`
  Agarwal Ansari Banerjee Bhat Chopra Das Desai Fernandes Gill Gowda Gupta Hegde Iyer Jain Joshi
  Kamath Kapoor Khan Kulkarni Mehta Menon Mishra Nair Patel Patil Pillai Reddy Sharma Singh Thomas`);

export const generateName = (random, givenNames = [...FEMALE_NAMES, ...MALE_NAMES]) =>
  `${random.pickOne(givenNames)} ${random.pickOne(FAMILY_NAMES)}`;
